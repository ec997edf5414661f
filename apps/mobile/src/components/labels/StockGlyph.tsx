import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { labelsPerPage, placeOf, type Stock } from '@/labels/stock';
import { color } from '@/theme';

const SIZE = 44;
/** In millimetres, like the stock: all glyphs share one scale, and labels that touch are drawn apart. */
const FIELD = { sheet: 300, page: 300, roll: 150 };
const SEAM = 6;

interface Props {
  stock: Stock;
  /** Marks the places that a job fills. */
  isMarked?: (place: number) => boolean;
}

/** A page of the stock in miniature. */
export function StockGlyph({ stock, isMarked }: Props): ReactElement {
  const { width, height } = stock.page;
  const field = FIELD[stock.medium];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${(width - field) / 2} ${(height - field) / 2} ${field} ${field}`}>
        <Rect width={width} height={height} rx={2 * SEAM} fill={color.lineStrong} />
        {Array.from({ length: labelsPerPage(stock) }, (_, place) => {
          const label = placeOf(stock, place);
          return (
            <Rect
              key={place}
              x={label.x + SEAM}
              y={label.y + SEAM}
              width={label.width - 2 * SEAM}
              height={label.height - 2 * SEAM}
              rx={SEAM}
              fill={!isMarked ? color.ink : isMarked(place) ? color.accent : color.panel}
            />
          );
        })}
      </Svg>
    </View>
  );
}
