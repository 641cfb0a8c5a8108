// The risk table of the Wilderness Medical Society's 2024 guidelines, which assumes a low start.
const LOWLAND_M = 1200;
const SAFE_FIRST_NIGHT_M = 2800;
const HIGH_FIRST_NIGHT_M = 3500;
const GAIN_LIMIT_FROM_M = 3000;
const MAX_NIGHTLY_GAIN_M = 500;
const MAX_GAIN_WITHOUT_REST_M = 1000;
const FIRST_STOP_M = 2500;

export type AscentRisk = 'low' | 'moderate' | 'high';

export interface AscentWarning {
  kind: 'highStart' | 'fastGain' | 'missingRest';
  /** 1 is the first night. */
  night: number;
  altitudeM: number;
  /** Since the highest earlier night; for `missingRest`, since the last rest. */
  gainM: number;
  /** An extra night at about this height, just before, would help. */
  extraNightAtM: number;
}

export interface AscentCheck {
  risk: AscentRisk;
  warnings: AscentWarning[];
}

function classifyRisk(warnings: AscentWarning[]): AscentRisk {
  const hasKind = (kind: AscentWarning['kind']): boolean =>
    warnings.some((warning) => warning.kind === kind);
  const startsVeryHigh = warnings.some(
    ({ kind, altitudeM }) => kind === 'highStart' && altitudeM > HIGH_FIRST_NIGHT_M,
  );
  if (startsVeryHigh || (hasKind('fastGain') && hasKind('missingRest'))) return 'high';
  return warnings.length > 0 ? 'moderate' : 'low';
}

/** Gains count from the highest earlier night, so returning to a height already slept at is a rest. */
export function checkAscent(sleepAltitudesM: readonly number[]): AscentCheck {
  const warnings: AscentWarning[] = [];
  let highestM = 0;
  let restedAtM = GAIN_LIMIT_FROM_M;

  sleepAltitudesM.forEach((altitudeM, index) => {
    const night = { night: index + 1, altitudeM, gainM: altitudeM - highestM };
    if (night.gainM <= 0) {
      restedAtM = Math.max(restedAtM, highestM);
      return;
    }
    if (highestM < LOWLAND_M && altitudeM >= SAFE_FIRST_NIGHT_M) {
      warnings.push({ ...night, kind: 'highStart', extraNightAtM: FIRST_STOP_M });
    } else if (altitudeM > GAIN_LIMIT_FROM_M && night.gainM > MAX_NIGHTLY_GAIN_M) {
      const halfwayM = Math.round((highestM + altitudeM) / 200) * 100;
      warnings.push({
        ...night,
        kind: 'fastGain',
        extraNightAtM: Math.max(halfwayM, SAFE_FIRST_NIGHT_M),
      });
    }
    if (altitudeM - restedAtM > MAX_GAIN_WITHOUT_REST_M) {
      warnings.push({
        ...night,
        kind: 'missingRest',
        gainM: altitudeM - restedAtM,
        extraNightAtM: Math.max(highestM, GAIN_LIMIT_FROM_M),
      });
      // One missing rest is reported once.
      restedAtM = Math.max(highestM, altitudeM - MAX_NIGHTLY_GAIN_M);
    }
    highestM = altitudeM;
  });
  return { risk: classifyRisk(warnings), warnings };
}

export function checkRoute(route: readonly { sleepAltitudeM: number }[]): AscentCheck {
  return checkAscent(route.map(({ sleepAltitudeM }) => sleepAltitudeM));
}
