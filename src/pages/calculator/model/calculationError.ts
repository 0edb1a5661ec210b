export type CalculationFailure =
  | 'syntax'
  | 'divisionByZero'
  | 'undefined'
  | 'notReal'
  | 'factorialDomain'
  | 'overflow'
  | 'underflow'
  | 'precisionLoss';

export class CalculationError extends Error {
  constructor(readonly failure: CalculationFailure) {
    super(`Calculation ended with failure "${failure}"`);
  }
}
