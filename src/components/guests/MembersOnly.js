import { useAccount } from '../../context/AccountContext';

/** Leaves out, for a guest, what the server would refuse them. */
export default function MembersOnly({ children }) {
  return useAccount().user.isGuest ? null : children;
}
