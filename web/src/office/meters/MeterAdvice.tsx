import {
  formatConvertedVolume,
  formatVolume,
  getAdvice,
  type MeterUnit,
  type MonthForecast,
} from '@swardline/core';
import { IoFlagOutline, IoTrendingUpOutline, IoWaterOutline } from 'react-icons/io5';
import { FigureGrid, FigureTile } from '../../components/FigureTile';
import { useUnitSystem } from '../../components/UnitSwitch';
import { getToneStyle } from '../../styles/getToneStyle';
import { useProject } from '../projects/ProjectLayout';
import styles from './MeterAdvice.module.css';

export function MeterAdvice({ forecast, unit }: { forecast: MonthForecast; unit: MeterUnit }) {
  const { timeZone } = useProject();
  const unitSystem = useUnitSystem();
  const { badge, headline, secondLine, usedLabel, footnote } = getAdvice(forecast, unit, timeZone);

  function getFigure(name: string, volume: number | null) {
    if (volume === null) return { label: name, value: 'None' };
    const convertedText = formatConvertedVolume(volume, unit, unitSystem);
    return {
      label: convertedText ? `${name} (${convertedText})` : name,
      value: formatVolume(volume, unit),
    };
  }

  return (
    <>
      <div className={styles.advice} style={getToneStyle(badge.tone)}>
        <h3>{headline}</h3>
        {secondLine && <p>{secondLine}</p>}
      </div>
      <FigureGrid>
        <FigureTile
          {...getFigure(usedLabel, forecast.usedToDate)}
          icon={IoWaterOutline}
          tone="info"
        />
        <FigureTile
          {...getFigure('Projected', forecast.projected)}
          icon={IoTrendingUpOutline}
          tone={badge.tone}
        />
        <FigureTile {...getFigure('Budget', forecast.budget)} icon={IoFlagOutline} tone="neutral" />
      </FigureGrid>
      {footnote && <small>{footnote}</small>}
    </>
  );
}
