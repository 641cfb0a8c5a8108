import { toNepalDate, type RegionId } from '@goreto/core';
import type { Scenario } from './Scenario';

const REWARDS = [
  { rewardId: 'tea-break', title: 'Tea break', costPoints: '250', discount: '250' },
  { rewardId: 'lodge-night', title: 'Lodge night', costPoints: '900', discount: '1000' },
  { rewardId: 'summit', title: 'Summit bonus', costPoints: '2500', discount: '3000' },
];

/** Estimates in rupees for Nepali, SAARC and other citizens. */
const PERMIT_FEES: [
  region: RegionId,
  name: string,
  nepali: number,
  saarc: number,
  other: number,
][] = [
  ['everest', 'Sagarmatha National Park', 100, 1500, 3000],
  ['everest', 'Khumbu municipality', 0, 2000, 3000],
  ['annapurna', 'Annapurna Conservation Area', 100, 1000, 3000],
  ['annapurna', 'TIMS card', 0, 1000, 2000],
  ['mustang', 'Annapurna Conservation Area', 100, 1000, 3000],
  ['langtang', 'Langtang National Park', 100, 1500, 3000],
  ['langtang', 'TIMS card', 0, 1000, 2000],
  ['manaslu', 'Manaslu Conservation Area', 100, 1000, 3000],
  ['dolpo', 'Shey Phoksundo National Park', 100, 1500, 3000],
  ['rara', 'Rara National Park', 100, 1500, 3000],
  ['makalu', 'Makalu Barun National Park', 100, 1500, 3000],
  ['kanchenjunga', 'Kanchenjunga Conservation Area', 0, 200, 2000],
  ['chitwan', 'Chitwan National Park, one day', 150, 1000, 2000],
];

export async function seedStaffRecords(scenario: Scenario): Promise<void> {
  const checkedOn = toNepalDate(scenario.context.clock.now());
  await Promise.all(
    REWARDS.map((reward) => scenario.callAction('admin', 'staff.saveReward', reward)),
  );
  await Promise.all(
    PERMIT_FEES.map(([region, name, nepali, saarc, other], index) =>
      scenario.callAction('admin', 'staff.savePermitFee', {
        permitFeeId: `permit-${index}`,
        region,
        name,
        checkedOn,
        fees: { nepali: `${nepali}`, saarc: `${saarc}`, other: `${other}` },
      }),
    ),
  );
}
