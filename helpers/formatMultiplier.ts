export const formatMultiplier = (value: number): string =>
  `${value.toFixed(1)}×`;
