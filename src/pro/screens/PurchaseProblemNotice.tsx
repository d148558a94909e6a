import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import type { PurchaseStore } from '../PurchaseStore';
import { ProblemNotice } from './ProblemNotice';

/** Why the user's last step failed. It is forgotten when they move on. */
export const PurchaseProblemNotice = observer(function PurchaseProblemNotice(props: {
  purchase: PurchaseStore;
}) {
  const { purchase } = props;
  const { state } = purchase;
  useEffect(() => () => purchase.dismissProblem(), [purchase]);
  return state.kind === 'failed' ? <ProblemNotice problem={state.problem} /> : null;
});
