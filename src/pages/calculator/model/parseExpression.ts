import { CalculationError } from './calculationError';
import {
  CONSTANTS,
  GROUP_OPENERS,
  isOneOf,
  POSTFIX_OPERATORS,
  type BinaryOperator,
  type Constant,
  type Token,
  type UnaryOperator,
} from './tokens';

export interface BinaryNode {
  type: 'binary';
  operator: BinaryOperator;
  left: ExpressionNode;
  right: ExpressionNode;
}

export type ExpressionNode =
  | { type: 'number'; value: string; errorBound: string }
  | { type: 'constant'; name: Constant }
  | { type: 'unary'; operator: UnaryOperator; operand: ExpressionNode }
  | BinaryNode;

const COMPLETE_NUMBER = /^\d+(\.\d*)?(E-?\d+)?$/;
const IMPLICIT_FACTOR_STARTS = ['√', ...CONSTANTS, ...GROUP_OPENERS];

/**
 * Builds the syntax tree by recursive descent. Groups that are open at the end are closed.
 *
 *     sum     = product {("+" | "−") product}
 *     product = prefix {["×" | "÷"] prefix}
 *     prefix  = ("+" | "−" | "√") prefix | postfix ["^" prefix]
 *     postfix = primary {"%" | "!" | "²" | "³"}
 *     primary = number | constant | opener sum ")"
 */
export function parseExpression(tokens: Token[]): ExpressionNode {
  let index = 0;

  function consumeToken<Member extends string>(members: readonly Member[]): Member | null {
    const token = tokens.at(index);
    if (!isOneOf(token, members)) return null;
    index++;
    return token;
  }

  function parseSum(left: ExpressionNode = parseProduct()): ExpressionNode {
    const operator = consumeToken(['+', '−']);
    return operator ? parseSum({ type: 'binary', operator, left, right: parseProduct() }) : left;
  }

  function parseProduct(left: ExpressionNode = parsePrefix()): ExpressionNode {
    const isImplicit = isOneOf(tokens.at(index), IMPLICIT_FACTOR_STARTS);
    const operator = isImplicit ? '×' : consumeToken(['×', '÷']);
    return operator ? parseProduct({ type: 'binary', operator, left, right: parsePrefix() }) : left;
  }

  function parsePrefix(): ExpressionNode {
    const operator = consumeToken(['+', '−', '√']);
    if (operator === '+') return parsePrefix();
    if (operator) return { type: 'unary', operator, operand: parsePrefix() };
    const left = parsePostfix();
    if (!consumeToken(['^'])) return left;
    return { type: 'binary', operator: '^', left, right: parsePrefix() };
  }

  function parsePostfix(operand: ExpressionNode = parsePrimary()): ExpressionNode {
    const operator = consumeToken(POSTFIX_OPERATORS);
    return operator ? parsePostfix({ type: 'unary', operator, operand }) : operand;
  }

  function parsePrimary(): ExpressionNode {
    const name = consumeToken(CONSTANTS);
    if (name) return { type: 'constant', name };
    const operator = consumeToken(GROUP_OPENERS);
    if (!operator) return parseNumber();
    const operand = parseSum();
    if (!consumeToken([')'])) assertEnd();
    return { type: 'unary', operator, operand };
  }

  function parseNumber(): ExpressionNode {
    const token = tokens.at(index++);
    if (typeof token === 'object') return { type: 'number', ...token };
    if (token === undefined || !COMPLETE_NUMBER.test(token)) throw new CalculationError('syntax');
    return { type: 'number', value: token, errorBound: '0' };
  }

  function assertEnd(): void {
    if (index < tokens.length) throw new CalculationError('syntax');
  }

  const root = parseSum();
  assertEnd();
  return root;
}
