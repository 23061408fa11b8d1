import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice, type NoticeProps } from '@/components/Notice';
import { navigateBack } from '@/components/Screen';

import type { UpgradeStatus } from './upgradeStatus';
import type { UpgradeViewModel } from './useUpgradeViewModel';

type StatusIcon = Pick<NoticeProps, 'icon' | 'iconColor'>;

const STATUS_ICONS: Record<Exclude<UpgradeStatus, 'ready'>, StatusIcon> = {
  active: { icon: 'checkmark-circle', iconColor: 'success' },
  pending: { icon: 'time-outline' },
  expired: { icon: 'hourglass-outline' },
  unverified: { icon: 'cloud-offline-outline' },
  cancelled: { icon: 'close-circle-outline', iconColor: 'muted' },
  nothingToRestore: { icon: 'information-circle-outline', iconColor: 'muted' },
  offline: { icon: 'cloud-offline-outline' },
  unavailable: { icon: 'alert-circle-outline', iconColor: 'danger' },
};

/** The result state, directly above the buttons that cause it. */
export function PurchaseActions({ upgrade }: { upgrade: UpgradeViewModel }): ReactElement {
  const { t } = useTranslation();
  const { status, runningAction } = upgrade;
  const retryAction = { label: t('common.retry'), onPress: upgrade.retryConnection };

  return (
    <View>
      {status !== 'ready' && (
        <Notice
          {...STATUS_ICONS[status]}
          title={t(`upgrade.status.${status}.title`)}
          detail={t(`upgrade.status.${status}.detail`)}

          action={upgrade.canRetry ? retryAction : undefined}
          className="mb-3 rounded-2xl border border-border bg-surface px-4 py-2"
        />
      )}
      {upgrade.isOnSale ? (
        <Button
          label={upgrade.buyLabel}
          isLoading={upgrade.isLoadingPrice || runningAction === 'buy'}
          disabled={!upgrade.canBuy}
          onPress={() => upgrade.runAction('buy')}
        />
      ) : (
        <Button label={t('upgrade.done')} onPress={navigateBack} />
      )}
      <View className="flex-row flex-wrap justify-center">
        {status !== 'active' && (
          <Button
            variant="text"
            label={t('upgrade.restore')}
            isLoading={runningAction === 'restore'}
            disabled={!upgrade.canRestore}
            onPress={() => upgrade.runAction('restore')}
          />
        )}
        {upgrade.canManage && (
          <Button
            role="link"
            variant="text"
            className="max-w-full"
            label={t('upgrade.manage')}
            onPress={upgrade.openManagementPage}
          />
        )}
      </View>
      <AppText variant="secondary" className="text-center">
        {t('upgrade.renewal')}
      </AppText>
    </View>
  );
}
