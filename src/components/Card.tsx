import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

/** A rounded surface that draws a divider between its children. */
export function Card({ children, className = '', ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-2xl bg-card ${className}`} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  children,
  className = '',
  ...viewProps
}: CardSegmentProps): ReactElement {
  const cornerClasses = `${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl' : ''}`;
  return (
    <View className={`overflow-hidden bg-card ${cornerClasses} ${className}`} {...viewProps}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
