import { tones, type Tone } from '@swardline/core';
import type { CSSProperties } from 'react';

export function getToneStyle(tone: Tone): CSSProperties {
  return { color: tones[tone].foreground, backgroundColor: tones[tone].background };
}
