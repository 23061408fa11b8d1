import { Children, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface TileGridProps {
  /** In dp at the default font scale. Larger text needs proportionally wider tiles. */
  minTileWidth: number;
  /** The column counts that leave no incomplete row, in descending order. */
  columnCounts: readonly number[];
  children: ReactNode;
}

/** Arranges `children` in as many equal columns as fit, or else in one. */
export function TileGrid({ minTileWidth, columnCounts, children }: TileGridProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth);
  const columnCount =
    columnCounts.find((count) => gridWidth / count >= minTileWidth * fontScale) ?? 1;

  return (
    <View
      className="-m-1.5 flex-row flex-wrap"
      onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
    >
      {Children.map(children, (child) => (
        // Rounding down keeps a floating-point error from wrapping the last column.
        <View className="p-1.5" style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
          {child}
        </View>
      ))}
    </View>
  );
}
