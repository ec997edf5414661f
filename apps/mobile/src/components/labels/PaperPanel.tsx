import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Fill, Icon, Panel, Tappable } from '@/components/ui';
import type { LabelJob } from '@/hooks/useLabelJob';
import { STOCKS } from '@/labels/stock';
import { describeStock } from '@/labels/wording';
import { chooseStock } from '@/store/label-stock.store';
import { color, gap } from '@/theme';
import { SheetMap } from './SheetMap';
import { StockGlyph } from './StockGlyph';

type Part = 'size' | 'start';

/** What goes in the printer: the stock and, for a sheet, where on it to start. */
export function PaperPanel({ job, count }: { job: LabelJob; count: number }): ReactElement {
  const { stock, firstPlace } = job;
  const [open, setOpen] = useState<Part>();
  const isFilled = (place: number): boolean => place >= firstPlace && place < firstPlace + Math.max(1, count);

  const opener = (part: Part, title: string, value: string, glyph: ReactNode): ReactElement => (
    <PaperRow
      label={`${title}, ${value}`}
      aria-expanded={open === part}
      onPress={() => setOpen(open === part ? undefined : part)}
      glyph={glyph}
      mark={<Icon name={open === part ? 'chevron-up' : 'chevron-down'} ink="inkSoft" />}
    >
      <AppText kind="small" ink="inkSoft">
        {title}
      </AppText>
      <AppText kind="strong">{value}</AppText>
    </PaperRow>
  );

  return (
    <Panel style={styles.panel}>
      {opener('size', 'Label size', stock.name, <StockGlyph stock={stock} />)}
      {open === 'size' && (
        <View role="radiogroup" aria-label="Label size" style={[styles.part, styles.options]}>
          {STOCKS.map((option) => (
            <PaperRow
              key={option.id}
              label={`${option.name}, ${describeStock(option)}`}
              role="radio"
              aria-checked={option === stock}
              onPress={() => {
                chooseStock(option);
                setOpen(undefined);
              }}
              glyph={<StockGlyph stock={option} />}
              mark={
                option === stock ? (
                  <Icon name="radio-button-on" ink="accent" />
                ) : (
                  <Icon name="radio-button-off" ink="inkSoft" />
                )
              }
            >
              <AppText kind="strong">{option.name}</AppText>
              <AppText kind="small" ink="inkSoft">
                {describeStock(option)}
              </AppText>
            </PaperRow>
          ))}
        </View>
      )}
      {stock.medium === 'sheet' && (
        <View style={styles.part}>
          {opener(
            'start',
            'Start at',
            firstPlace === 0 ? 'Top of a new sheet' : `Label ${firstPlace + 1} of a used sheet`,
            <StockGlyph stock={stock} isMarked={isFilled} />,
          )}
          {open === 'start' && (
            <SheetMap stock={stock} firstPlace={firstPlace} isFilled={isFilled} onChoose={job.setFirstPlace} />
          )}
        </View>
      )}
    </Panel>
  );
}

interface RowProps extends ComponentProps<typeof Tappable> {
  glyph: ReactNode;
  mark: ReactNode;
}

function PaperRow({ glyph, mark, children, ...tappable }: RowProps): ReactElement {
  return (
    <Tappable {...tappable} style={styles.row}>
      {glyph}
      <Fill>{children}</Fill>
      {mark}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0 },
  part: { borderTopWidth: 1, borderTopColor: color.lineQuiet },
  options: { backgroundColor: color.field },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    paddingLeft: gap.tight + 2,
    paddingRight: gap.usual,
    paddingVertical: gap.tight + 2,
  },
});
