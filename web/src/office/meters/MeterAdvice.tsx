import {
  formatConvertedVolume,
  formatVolume,
  getAdvice,
  type MeterUnit,
  type MonthForecast,
  type VolumeFigure,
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
  const { badge, headline, secondLine, used, projected, footnote } = getAdvice(
    forecast,
    unit,
    timeZone,
  );

  function getFigure({ label, volume }: VolumeFigure) {
    if (volume === null) return { label, value: 'None' };
    const convertedText = formatConvertedVolume(volume, unit, unitSystem);
    return {
      label: convertedText ? `${label} (${convertedText})` : label,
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
        <FigureTile {...getFigure(used)} icon={IoWaterOutline} tone="info" />
        <FigureTile {...getFigure(projected)} icon={IoTrendingUpOutline} tone={badge.tone} />
        <FigureTile
          {...getFigure({ label: 'Budget', volume: forecast.budget })}
          icon={IoFlagOutline}
          tone="neutral"
        />
      </FigureGrid>
      {footnote && <small>{footnote}</small>}
    </>
  );
}
