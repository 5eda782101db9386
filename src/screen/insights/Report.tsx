import {useState} from 'react';
import {Card, Tabs} from '../../components';
import type {Insights} from '../../domain/insights/insights';
import ClassBars from './ClassBars';
import HourChart from './HourChart';
import MeasureCard from './MeasureCard';
import {FILL_RATE} from './measures';
import Summary from './Summary';
import WeekGrid from './WeekGrid';

const TABS = ['Summary', 'By class', 'By time'] as const;

interface ReportProps {
  insights: Insights;
}

const Report = ({insights}: ReportProps) => {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Summary');
  const [measure, setMeasure] = useState(FILL_RATE);

  return (
    <>
      <Tabs labels={TABS} selected={tab} onSelect={setTab} />
      {tab === 'Summary' ? (
        <Summary insights={insights} />
      ) : (
        <MeasureCard chosen={measure} onChoose={setMeasure} />
      )}
      {tab === 'By class' && (
        <Card title="Last four weeks">
          <ClassBars classes={insights.byClass} measure={measure} />
        </Card>
      )}
      {tab === 'By time' && (
        <>
          <Card title="Through the week">
            <WeekGrid slots={insights.byWeekdayAndHour} measure={measure} />
          </Card>
          <Card title="By starting hour">
            <HourChart hours={insights.byHour} measure={measure} />
          </Card>
        </>
      )}
    </>
  );
};

export default Report;
