import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { LanguageTile } from '@/components/LanguageTile';
import { ListRow } from '@/components/ListRow';
import { DragHandle, SortableRow } from '@/components/SortableList';
import type { ModelReadiness } from '@/domain/models/languageModel';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import type { ColorToken } from '@/styles/colors';

import type { PairItem, PairsViewModel } from './usePairsViewModel';

const READINESS_COLORS: Record<ModelReadiness, ColorToken> = {
  ready: 'muted',
  missing: 'warning',
  downloading: 'muted',
  failed: 'danger',
};

function getStatusColor({ isActive, isLocked, readiness }: PairItem): ColorToken {
  if (isLocked) return 'muted';
  return isActive && readiness === 'ready' ? 'success' : READINESS_COLORS[readiness];
}

interface PairRowProps {
  item: PairItem;
  index: number;
  viewModel: PairsViewModel;
}

export function PairRow({ item, index, viewModel }: PairRowProps): ReactElement {
  const { t } = useTranslation();
  const { getPairName, getPairLabel } = useLanguageNames();
  const hasLargeText = useHasLargeText();
  const { pair, isActive, isLocked, readiness } = item;
  const { items, canReorder, form } = viewModel;
  const pairLabel = getPairLabel(pair);
  const status = isLocked
    ? t('pairs.status.locked')
    : t(`pairs.${isActive ? 'activeStatus' : 'status'}.${readiness}`);
  const tile = isLocked ? (
    <IconTile icon="lock-closed-outline" color="muted" />
  ) : (
    <LanguageTile language={pair.targetLang} isFilled={isActive} />
  );

  return (
    <SortableRow isFirst={index === 0} isLast={index === items.length - 1}>
      <ListRow
        role={isLocked ? 'button' : 'radio'}
        aria-checked={isLocked ? undefined : isActive}
        aria-label={`${pairLabel}, ${status}`}
        className="flex-1 !pe-0"
        title={getPairName(pair)}
        titleColor={isLocked ? 'muted' : 'foreground'}
        subtitle={status}
        subtitleColor={getStatusColor(item)}
        leading={!hasLargeText && tile}
        onPress={() => viewModel.selectPair(item)}
      />
      <IconButton
        icon={isLocked ? 'trash-outline' : 'create-outline'}
        iconSize={20}
        color="muted"
        className={canReorder ? '' : 'me-1'}
        label={t(isLocked ? 'pairs.deletePair' : 'pairs.editPair', { pair: pairLabel })}
        onPress={() => (isLocked ? viewModel.requestDeletion(pair.id) : form.openForm(pair))}
      />
      {canReorder && (
        <DragHandle
          label={t('pairs.reorder', { pair: pairLabel })}
          onMoveBy={(offset) => viewModel.movePair(index, index + offset)}
        />
      )}
    </SortableRow>
  );
}
