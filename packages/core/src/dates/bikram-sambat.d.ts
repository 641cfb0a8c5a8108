declare module 'bikram-sambat' {
  export function toBik(gregorianDate: string): { year: number; month: number; day: number };
}
