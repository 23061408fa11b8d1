import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { MobileDataSheet } from '@/components/MobileDataSheet';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SortableList } from '@/components/SortableList';

import { PairFormSheet } from './PairFormSheet';
import { PairQuestionSheet } from './PairQuestionSheet';
import { PairRow } from './PairRow';
import { usePairsViewModel } from './usePairsViewModel';

function PairIllustration(): ReactElement {
  return (
    <View aria-hidden className="mb-2 flex-row items-center gap-3">
      <IconTile isLarge icon="chatbubble-ellipses-outline" />
      <Icon name="swap-horizontal" size={26} color="muted" />
      <IconTile isLarge isFilled icon="language" />
    </View>
  );
}

export function PairsScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = usePairsViewModel();
  const { items, canReorder, needsVerification, question, download, addPair } = viewModel;

  const lapsedNotice = items.some((item) => item.isLocked) ? (
    <Notice
      icon="lock-closed-outline"
      title={t(needsVerification ? 'pairs.lapsed.unverifiedTitle' : 'pairs.lapsed.title')}
      detail={t('pairs.lapsed.detail')}
      action={{ label: t('pairs.upsell.action'), onPress: viewModel.openUpgrade }}
      className="mb-3 rounded-2xl bg-card px-4 py-2"
    />
  ) : null;

  return (
    <Screen
      hasList
      title={t('pairs.title')}
      subtitle={canReorder ? t('pairs.hint') : undefined}
      headerAction={<IconButton isFilled icon="add" label={t('pairs.add')} onPress={addPair} />}
    >
      {items.length === 0 ? (
        <EmptyState
          illustration={<PairIllustration />}
          title={t('pairs.empty.title')}
          message={t('pairs.empty.message')}
          primaryAction={{ label: t('pairs.empty.action'), onPress: addPair }}
        />
      ) : (
        <SortableList
          data={items}
          keyExtractor={({ pair }) => pair.id}
          ListHeaderComponent={lapsedNotice}
          renderItem={({ item, index }) => (
            <PairRow item={item} index={index} viewModel={viewModel} />
          )}
          onMoveItem={viewModel.movePair}
        />
      )}
      <PairFormSheet form={viewModel.form} onDeletePair={viewModel.requestDeletion} />
      {question && (
        <PairQuestionSheet
          question={question}
          isOffline={download.isOffline}
          onAccept={viewModel.acceptQuestion}
          onDismiss={viewModel.dismissQuestion}
        />
      )}
      <MobileDataSheet download={download} />
    </Screen>
  );
}
