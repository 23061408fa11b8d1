import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Card, CardSegment } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

import { usePairMenuViewModel } from './usePairMenuViewModel';

export function PairMenu(): ReactElement {
  const { t } = useTranslation();
  const menu = usePairMenuViewModel();
  const { rows, isLandscape } = menu;

  return (
    <View className={`flex-1 gap-1.5 px-1.5 pb-1.5 ${isLandscape ? 'flex-row items-start' : ''}`}>
      {rows.length > 0 && (
        <FlatList
          style={isLandscape ? { flex: 1, alignSelf: 'stretch' } : { flexGrow: 0 }}
          data={rows}
          keyExtractor={(row) => row.id}
          keyboardShouldPersistTaps="always"
          renderItem={({ item: row, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
              <ListRow
                role="radio"
                aria-checked={row.isSelected}
                aria-label={row.label}
                title={row.name}
                subtitle={row.isLocked ? t('keyboard.pairs.needsPro') : undefined}
                disabled={row.isLocked}
                trailing={
                  row.isLocked ? (
                    <Icon name="lock-closed" size={16} color="muted" />
                  ) : (
                    row.isSelected && <Icon name="checkmark-circle" color="accent" />
                  )
                }
                onPress={() => menu.selectPair(row.id)}
              />
            </CardSegment>
          )}
        />
      )}
      <Card className={isLandscape ? 'flex-1' : ''}>
        <ListRow
          title={t('keyboard.pairs.swap')}
          leading={<Icon name="swap-horizontal" size={20} color="link" />}
          disabled={!menu.canSwap}
          onPress={menu.swapDirection}
        />
        <ListRow
          title={t('keyboard.pairs.chooseLanguages')}
          leading={<Icon name="language" size={20} color="link" />}
          trailing={<Icon name="chevron-forward" size={18} color="muted" />}
          onPress={menu.chooseLanguages}
        />
      </Card>
    </View>
  );
}
