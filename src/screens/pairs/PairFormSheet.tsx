import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { LanguagePickerSheet } from '@/components/LanguagePickerSheet';
import { LanguageTile } from '@/components/LanguageTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { SheetHeader } from '@/components/SheetHeader';
import type { SourceLanguage } from '@/constants/languages';
import type { PairSide } from '@/domain/pairs/languagePair';
import { useLanguageNames } from '@/hooks/useLanguageNames';

import type { PairForm } from './usePairForm';

interface LanguageFieldProps {
  side: PairSide;
  language: SourceLanguage | null;
  onOpenPicker(side: PairSide): void;
}

function LanguageField({ side, language, onOpenPicker }: LanguageFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguageNames();
  const name = language ? getLanguageName(language) : t('pairs.form.choose');
  return (
    <Card>
      <ListRow
        aria-label={t('pairs.form.fieldLabel', { field: t(`pairs.form.${side}`), language: name })}
        title={name}
        titleColor={language ? 'foreground' : 'muted'}
        leading={language ? <LanguageTile language={language} /> : <IconTile icon="language" />}
        trailing={<Icon name="chevron-down" size={19} color="muted" />}
        onPress={() => onOpenPicker(side)}
      />
    </Card>
  );
}

interface PairFormSheetProps {
  form: PairForm;
  onDeletePair(pairId: string): void;
}

export function PairFormSheet({ form, onDeletePair }: PairFormSheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!form.state) return null;
  const { draft, pickerSide, error } = form.state;
  const { id: pairId, sourceLang, targetLang } = draft;

  return (
    <>
      <Sheet isOpen onClose={form.closeForm}>
        <SheetHeader
          title={t(pairId ? 'pairs.form.editTitle' : 'pairs.form.addTitle')}
          onClose={form.closeForm}
        />
        <AppText variant="label" color="muted" className="px-1 pb-2">
          {t('pairs.form.source')}
        </AppText>
        <LanguageField side="source" language={sourceLang} onOpenPicker={form.setPickerSide} />
        <View className="flex-row items-end justify-between pe-1">
          <AppText variant="label" color="muted" className="px-1 pb-2">
            {t('pairs.form.target')}
          </AppText>
          <IconButton
            icon="swap-vertical"
            color="link"
            label={t('pairs.form.swap')}
            disabled={!form.canSwap}
            onPress={form.swapDraft}
          />
        </View>
        <LanguageField side="target" language={targetLang} onOpenPicker={form.setPickerSide} />
        <FieldError message={error} />
        <Button className="mt-5" label={t('common.save')} onPress={form.saveDraft} />
        {pairId !== null && (
          <Button
            variant="dangerText"
            className="mt-1"
            label={t('pairs.form.delete')}
            onPress={() => onDeletePair(pairId)}
          />
        )}
      </Sheet>
      {pickerSide && (
        <LanguagePickerSheet
          title={t(`pairs.form.${pickerSide}`)}
          selectedLanguage={pickerSide === 'source' ? sourceLang : targetLang}
          includesAutoDetect={pickerSide === 'source'}
          onSelectLanguage={form.selectLanguage}
          onClose={() => form.setPickerSide(undefined)}
        />
      )}
    </>
  );
}
