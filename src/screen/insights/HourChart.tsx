import {useWindowDimensions} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import type {HourFigures} from '../../domain/insights/insights';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';
import {fontFamily} from '../../utils/typeScale';
import {fullScale, valueText, type Measure} from './measures';

/** The screen's margin and the card's padding, on both sides. */
const SIDE_INSETS = 2 * (space.md + space.lg);
/** On a shorter axis the ticks would count halves of people. */
const SHORTEST_AXIS = 5;

interface HourChartProps {
  hours: HourFigures[];
  measure: Measure;
}

const HourChart = ({hours, measure}: HourChartProps) => {
  const palette = usePalette();
  const {width} = useWindowDimensions();
  const top = Math.max(SHORTEST_AXIS, fullScale(measure, hours));
  const spoken = hours.map(each => `${each.hour} ${valueText(measure, each)}`);

  return (
    <BarChart
      data={hours.map(each => ({hour: each.hour, value: each[measure.figure]}))}
      xKey="hour"
      yKey="value"
      width={width - SIDE_INSETS}
      height={200}
      yDomain={{min: 0, max: top, nice: true}}
      formatXLabel={hour => String(hour).slice(0, 2)}
      formatYLabel={value => `${value}${measure.unit}`}
      accessibilityLabel={`${measure.label}: ${spoken.join(', ')}`}
      theme={{
        background: palette.card,
        plotBackground: palette.card,
        grid: palette.divider,
        axis: palette.divider,
        text: palette.text,
        mutedText: palette.muted,
        series: [palette.primary],
        typography: {fontFamily: fontFamily.regular, axisLabelSize: 12},
      }}
    />
  );
};

export default HourChart;
