import type { Evidence } from './Evidence';
import type { LikelyType } from './likelyType';
import { RULES, type Rule } from './ruleTable';

export interface Match {
  type: LikelyType;
  /** A sentence for the user. */
  reason: string;
}

export interface Classification {
  likelyType: LikelyType;
  /** Every rule that matched. The first one decided the type. */
  matches: Match[];
}

export function classify(evidence: Evidence): Classification {
  const matches = RULES.map(rule => matchOf(rule, evidence)).filter(match => match !== undefined);
  return { likelyType: matches[0]?.type ?? 'unknown', matches };
}

function matchOf({ type, typicalOf, signs }: Rule, evidence: Evidence): Match | undefined {
  for (const sign of signs) {
    const seen = sign.seenIn(evidence);
    if (seen) return { type, reason: `${capitalised(seen)}, which is typical of ${typicalOf}.` };
  }
  return undefined;
}

function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
