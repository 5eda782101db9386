import {useWindowDimensions} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Card} from '../../components';
import type {AssessmentResult} from '../../domain/assessments/assessment';
import {formatInstant} from '../../domain/time';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';
import {typeScale} from '../../utils/typeScale';

const MOST_POINTS = 12;
const HEIGHT = 180;
/** The screen's margin and the card's padding, on both sides. */
const SIDE_SPACE = 2 * (space.md + space.lg);
/** Above and below the line, so that a few grams do not look like a cliff. */
const HEADROOM_KG = 1;

interface WeightTrendCardProps {
  /** Newest first. With fewer than two, nothing is drawn. */
  results: AssessmentResult[];
}

const WeightTrendCard = ({results}: WeightTrendCardProps) => {
  const palette = usePalette();
  const {width} = useWindowDimensions();
  const {timeZone} = useHomeClub();
  if (results.length < 2) {
    return null;
  }
  const points = results
    .slice(0, MOST_POINTS)
    .map(({assessedAt, weightKg}) => ({date: new Date(assessedAt), weightKg}))
    .reverse();
  const weights = points.map(({weightKg}) => weightKg);
  // Assessments are unevenly spaced, so dates between the ends could collide.
  const isEnd = (index: number) => index === 0 || index === points.length - 1;

  return (
    <Card title="Weight trend">
      <LineChart
        accessibilityLabel={`From ${weights[0]} kg to ${weights.at(-1)} kg over ${weights.length} assessments`}
        data={points}
        xKey="date"
        yKey="weightKg"
        width={width - SIDE_SPACE}
        height={HEIGHT}
        curve="monotone"
        area
        showHorizontalGridLines
        yDomain={{
          min: Math.min(...weights) - HEADROOM_KG,
          max: Math.max(...weights) + HEADROOM_KG,
          nice: true,
        }}
        labelStrategy="show"
        formatXLabel={(date, index) =>
          isEnd(index)
            ? formatInstant(Number(date), timeZone, 'D MMM YYYY')
            : ''
        }
        formatYLabel={weightKg => `${weightKg} kg`}
        theme={{
          background: palette.card,
          plotBackground: palette.card,
          grid: palette.divider,
          axis: palette.divider,
          text: palette.text,
          mutedText: palette.muted,
          series: [palette.primary],
          typography: {
            fontFamily: typeScale.caption.fontFamily,
            axisLabelSize: typeScale.caption.fontSize,
          },
        }}
      />
    </Card>
  );
};

export default WeightTrendCard;
