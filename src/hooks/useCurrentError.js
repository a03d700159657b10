import { useState } from 'react';
import { isPlanError } from '../../rules/errors.js';
import { useAccount } from '../context/AccountContext';

/**
 * Returns `error`, or null once it is outdated: the plan caused it, and the plan or `usageCount`,
 * which is what its limit counts, has changed since.
 */
export function useCurrentError(error, usageCount) {
  const { tier, couplePass } = useAccount().user;
  const planState = JSON.stringify([tier, couplePass, usageCount]);
  const [snapshot, setSnapshot] = useState({ error, planState });
  if (snapshot.error !== error) setSnapshot({ error, planState });
  return isPlanError(error) && snapshot.planState !== planState ? null : error;
}
