import { Screen } from '@/components/Screen';
import { Button } from '@/components/Button';
export default function Index() {
  return (
    <Screen title="Sotto">
      <Button label="Go" icon="send" />
    </Screen>
  );
}
