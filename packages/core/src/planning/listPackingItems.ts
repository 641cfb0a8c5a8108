import type { Booking } from '../bookings/records';
import { REGION_CENTRES } from '../places/regionCentres';

interface Conditions {
  isTrek: boolean;
  altitudeM: number;
  isWinter: boolean;
  isMonsoon: boolean;
}

const isCold = ({ altitudeM, isWinter }: Conditions): boolean =>
  altitudeM >= (isWinter ? 1300 : 3000);

const ITEM_RULES = {
  idCard: () => true,
  cash: () => true,
  powerBank: () => true,
  firstAid: () => true,
  sunProtection: () => true,
  boots: ({ isTrek }) => isTrek,
  waterBottle: ({ isTrek }) => isTrek,
  headTorch: ({ isTrek }) => isTrek,
  rainGear: ({ isTrek, isMonsoon }) => isTrek || isMonsoon,
  warmJacket: isCold,
  hatAndGloves: isCold,
  sleepingBag: ({ isTrek, altitudeM }) => isTrek && altitudeM >= 3500,
  sunglasses: ({ altitudeM }) => altitudeM >= 4000,
  microspikes: ({ isTrek, altitudeM, isWinter }) => isTrek && altitudeM >= (isWinter ? 3000 : 5000),
  leechSocks: ({ isTrek, isMonsoon }) => isTrek && isMonsoon,
  repellent: ({ altitudeM, isMonsoon }) => isMonsoon || altitudeM < 1000,
} satisfies Record<string, (conditions: Conditions) => boolean>;

export type PackingItem = keyof typeof ITEM_RULES;

export function listPackingItems({
  trip,
  startDate,
}: Pick<Booking, 'trip' | 'startDate'>): PackingItem[] {
  const month = Number(startDate.slice(5, 7));
  const conditions = {
    isTrek: trip.category === 'trek',
    altitudeM: trip.maxAltitudeM ?? REGION_CENTRES[trip.region].altitudeM,
    isWinter: month === 12 || month <= 2,
    isMonsoon: month >= 6 && month <= 9,
  };
  return (Object.keys(ITEM_RULES) as PackingItem[]).filter((item) => ITEM_RULES[item](conditions));
}
