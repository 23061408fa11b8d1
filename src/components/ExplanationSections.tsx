import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SectionTitle } from './SectionTitle';

export interface Explanation {
  icon: IconName;
  title: string;
  detail: string;
}

export interface ExplanationSection {
  title: string;
  explanations: Explanation[];
}

function ExplanationRow({ icon, title, detail }: Explanation): ReactElement {
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

/** Titled cards of short paragraphs, each with an icon beside its first line. */
export function ExplanationSections({
  sections,
}: {
  sections: ExplanationSection[];
}): ReactElement {
  return (
    <View className="-mt-3">
      {sections.map(({ title, explanations }) => (
        <View key={title}>
          <SectionTitle>{title}</SectionTitle>
          <Card>
            {explanations.map((explanation) => (
              <ExplanationRow key={explanation.title} {...explanation} />
            ))}
          </Card>
        </View>
      ))}
    </View>
  );
}
