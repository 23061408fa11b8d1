import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DirectionalText } from '@/components/DirectionalText';
import { exceedsLength } from '@/domain/text/graphemes';

const COLLAPSED_LINE_COUNT = 3;
/** More than `COLLAPSED_LINE_COUNT` lines hold on a phone in portrait. */
const MAX_UNCOLLAPSED_LENGTH = 160;

interface OriginalCardProps {
  text: string;
}

/** A long original starts collapsed, so that the translation is visible without scrolling. */
export function OriginalCard({ text }: OriginalCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const trimmedText = text.trim();
  const isCollapsible =
    exceedsLength(trimmedText, MAX_UNCOLLAPSED_LENGTH) ||
    trimmedText.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View className="rounded-2xl bg-card px-4 py-3">
      <DirectionalText
        variant="message"
        color="muted"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {trimmedText}
      </DirectionalText>
      {isCollapsible && (
        <Button
          variant="text"
          size="small"
          className="-mx-3.5 -mb-3 -mt-1 self-start"
          label={t(isExpanded ? 'selection.showLess' : 'selection.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
