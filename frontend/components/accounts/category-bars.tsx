/** The only importer of the chart libraries. It is loaded on demand, to keep them off the first screen. */
import { LINE_KINDS, type CategorySums } from '@resident/contract/accounts';
import { formatAmount } from '@resident/contract/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text } from 'react-native-svg';
import { useTextScale } from '@/hooks/use-text-scale';
import { useColors } from '@/lib/theme';

/** The library keeps this much room for axes, even hidden ones. */
const AXES = { left: 10, right: 14, top: 18, bottom: 34 };
const ROW_HEIGHT = 62;
const FONT_SIZE = 14;
/** SVG text cannot be measured or wrapped. This is Inter's average width, with some to spare. */
const LETTER_WIDTH = 0.55;

type Row = Pick<CategorySums, keyof CategorySums>;

function shorten(text: string, most: number): string {
  const letters = [...text];
  return letters.length > most
    ? `${letters
        .slice(0, most - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/** Bars lie down with their names above them, so long names get the whole width of a small phone. */
export function CategoryBars({ rows, width }: { rows: Row[]; width: number }) {
  const { t } = useTranslation('accounts');
  const colors = useColors();
  const scale = Math.min(useTextScale(), 1.4);
  const font = { fontFamily: 'Inter', fontSize: FONT_SIZE * scale };
  const letter = font.fontSize * LETTER_WIDTH;
  const largest = Math.max(1, ...rows.flatMap((row) => [row.income_ore, row.expense_ore]));
  const longestBar = Math.max(width / 5, width - (formatAmount(largest).length + 3) * letter);

  function renderBar({ bar, fill, radius }: BarChartRenderBarProps<Row>) {
    const row = rows[bar.dataIndex];
    const isIncome = bar.seriesKey === 'income_ore';
    const isFirst = isIncome === (row?.income_ore !== 0);
    if (!row || (bar.value === 0 && !isFirst)) return <G />;
    const length = Math.max(2, bar.width);
    // A category with one bar has it midway between the two places.
    const alone = row.income_ore === 0 || row.expense_ore === 0;
    const y = bar.y + (alone ? (isIncome ? 0.6 : -0.6) * bar.height : 0);
    return (
      <G>
        {isFirst && (
          <Text {...font} x={bar.x} y={y - 6} fill={colors.ink}>
            {shorten(row.category, Math.floor(width / letter))}
          </Text>
        )}
        <Rect x={bar.x} y={y} width={length} height={bar.height} rx={radius} fill={fill} />
        <Text {...font} x={bar.x + length + 6} y={y + bar.height - 2} fill={colors.soft}>
          {`${isIncome ? '+' : '−'}${formatAmount(bar.value)}`}
        </Text>
      </G>
    );
  }

  return (
    <View
      style={{
        marginLeft: -AXES.left,
        marginRight: -AXES.right,
        marginTop: -12,
        marginBottom: -AXES.bottom,
        pointerEvents: 'none',
      }}
    >
      <BarChart
        accessibilityLabel={t('chart')}
        data={rows}
        xKey="category"
        series={LINE_KINDS.map((kind) => ({ yKey: `${kind}_ore` as const }))}
        orientation="horizontal"
        width={width + AXES.left + AXES.right}
        height={rows.length * ROW_HEIGHT * scale + AXES.top + AXES.bottom}
        yDomain={[0, (largest * width) / longestBar]}
        barWidthRatio={0.6}
        barRadius={4}
        legend={false}
        showHorizontalGridLines={false}
        showXAxisLabels={false}
        showYAxisLabels={false}
        formatXLabel={() => ''}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          series: [colors.accent, colors.waiting],
        }}
        renderBar={renderBar}
      />
    </View>
  );
}
