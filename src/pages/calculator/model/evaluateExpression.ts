import { PI } from '../../../shared/numbers';
import {
  addValues,
  createApproximation,
  divideValues,
  multiplyValues,
  negateValue,
  SERIES_ERROR,
  SeriesDecimal,
  subtractValues,
  type Approximation,
} from './arithmetic';
import { CalculationError, type CalculationFailure } from './calculationError';
import { parseExpression, type BinaryNode, type ExpressionNode } from './parseExpression';
import {
  computeCommonLogarithm,
  computeFactorial,
  computeNaturalLogarithm,
  computePower,
  computeRoot,
} from './powers';
import {
  isOperandEnd,
  type AngleUnit,
  type BinaryOperator,
  type Constant,
  type ResultToken,
  type Token,
  type UnaryOperator,
} from './tokens';
import {
  computeArctangent,
  computeCosine,
  computeSine,
  computeTangent,
  invertSinusoid,
} from './trigonometry';

export type Evaluation =
  { result: ResultToken; failure?: never } | { failure: CalculationFailure; result?: never };

type UnaryOperation = (operand: Approximation, angleUnit: AngleUnit) => Approximation;
type BinaryOperation = (left: Approximation, right: Approximation) => Approximation;

const CONSTANT_VALUES: Record<Constant, Approximation> = {
  π: createApproximation(PI),
  e: createApproximation(SeriesDecimal.exp(1), 0, SERIES_ERROR),
};

const UNARY_OPERATIONS: Record<UnaryOperator, UnaryOperation> = {
  '(': operand => operand,
  '−': negateValue,
  '%': operand => divideValues(operand, createApproximation(100)),
  '!': computeFactorial,
  '²': operand => multiplyValues(operand, operand),
  '³': operand => multiplyValues(operand, multiplyValues(operand, operand)),
  '√': operand => computeRoot(operand, 2),
  'cbrt(': operand => computeRoot(operand, 3),
  'ln(': computeNaturalLogarithm,
  'log(': computeCommonLogarithm,
  'sin(': computeSine,
  'cos(': computeCosine,
  'tan(': computeTangent,
  'asin(': (operand, angleUnit) => invertSinusoid('asin', operand, angleUnit),
  'acos(': (operand, angleUnit) => invertSinusoid('acos', operand, angleUnit),
  'atan(': computeArctangent,
};

const BINARY_OPERATIONS: Record<BinaryOperator, BinaryOperation> = {
  '+': addValues,
  '−': subtractValues,
  '×': multiplyValues,
  '÷': divideValues,
  '^': computePower,
};

function isPercentage(node: ExpressionNode): boolean {
  if (node.type !== 'unary') return false;
  return node.operator === '%' || (node.operator === '−' && isPercentage(node.operand));
}

function evaluateBinaryNode(node: BinaryNode, angleUnit: AngleUnit): Approximation {
  const left = evaluateNode(node.left, angleUnit);
  const right = evaluateNode(node.right, angleUnit);
  // A percentage that is added or subtracted is a share of the left operand: 100 − 10% is 90.
  const isRelative = (node.operator === '+' || node.operator === '−') && isPercentage(node.right);
  return BINARY_OPERATIONS[node.operator](left, isRelative ? multiplyValues(left, right) : right);
}

function evaluateNode(node: ExpressionNode, angleUnit: AngleUnit): Approximation {
  switch (node.type) {
    case 'number':
      return createApproximation(node.value, node.errorBound);
    case 'constant':
      return CONSTANT_VALUES[node.name];
    case 'unary':
      return UNARY_OPERATIONS[node.operator](evaluateNode(node.operand, angleUnit), angleUnit);
    case 'binary':
      return evaluateBinaryNode(node, angleUnit);
  }
}

export function evaluateExpression(tokens: Token[], angleUnit: AngleUnit): Evaluation {
  try {
    const { value, errorBound } = evaluateNode(parseExpression(tokens), angleUnit);
    return { result: { value: value.toString(), errorBound: errorBound.toString() } };
  } catch (error) {
    if (error instanceof CalculationError) return { failure: error.failure };
    throw error;
  }
}

/** Evaluates `tokens` without their unfinished end. Returns null if they hold no operand yet. */
export function previewExpression(tokens: Token[], angleUnit: AngleUnit): Evaluation | null {
  const completeTokens = tokens
    .slice(0, tokens.map(isOperandEnd).lastIndexOf(true) + 1)
    .map(token => (typeof token === 'string' ? token.replace(/E-?$/, '') : token));
  return completeTokens.length === 0 ? null : evaluateExpression(completeTokens, angleUnit);
}
