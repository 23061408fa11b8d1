import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { SetupChecklistState, SetupStep } from '@/hooks/useSetupChecklist';

import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { LanguagePickerSheet } from './LanguagePickerSheet';
import { ListRow } from './ListRow';
import { MobileDataSheet } from './MobileDataSheet';
import { Spinner } from './Spinner';

interface SetupStepRowProps {
  step: SetupStep;
  stepNumber: number;
  isNext: boolean;
}

function SetupStepRow({ step, stepNumber, isNext }: SetupStepRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const title = t(`setup.${step.id}.title`);
  const numberTile = <IconTile text={String(stepNumber)} />;

  if (step.state === 'done') {
    const checkTile = <IconTile icon="checkmark" color="success" />;
    return <ListRow title={title} subtitle={t('setup.done')} leading={checkTile} />;
  }
  if (step.state === 'inProgress') {
    const subtitle = t('setup.download.inProgress');
    return (
      <ListRow title={title} subtitle={subtitle} leading={numberTile} trailing={<Spinner />} />
    );
  }

  const hasFailed = step.state === 'failed';
  const button = (
    <Button
      size="small"
      variant={isNext ? 'primary' : 'secondary'}
      className={hasLargeText ? 'mx-4 mb-3' : 'max-w-[42%]'}
      label={t(`setup.${step.id}.action`)}
      disabled={step.state === 'blocked'}
      onPress={step.startStep}
    />
  );
  return (
    <View>
      <ListRow
        title={title}
        subtitle={hasFailed ? t('setup.download.failed') : step.hint}
        subtitleColor={hasFailed ? 'danger' : 'muted'}
        leading={numberTile}
        trailing={!hasLargeText && button}
      />
      {hasLargeText && button}
    </View>
  );
}

export function SetupChecklist({
  steps,
  download,
  isPickerOpen,
  closePicker,
  downloadLanguage,
}: SetupChecklistState): ReactElement {
  const { t } = useTranslation();
  const nextStep = steps.find((step) => step.state !== 'done');
  return (
    <>
      <Card>
        {steps.map((step, index) => (
          <SetupStepRow
            key={step.id}
            step={step}
            stepNumber={index + 1}
            isNext={step === nextStep}
          />
        ))}
      </Card>
      {isPickerOpen && (
        <LanguagePickerSheet
          title={t('setup.download.pickerTitle')}
          selectedLanguage={null}
          includesAutoDetect={false}
          onSelectLanguage={downloadLanguage}
          onClose={closePicker}
        />
      )}
      <MobileDataSheet download={download} />
    </>
  );
}
