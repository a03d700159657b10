import { fetchVaultPage } from '../../api/takes';
import { useApi } from '../../context/AccountContext';
import { usePagedQuery } from '../usePagedQuery';

// An entry whose rank falls between two requests comes on both pages.
function mergeUniqueEntries({ pages }) {
  const entries = pages.flatMap((page) => page.items);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return { ...pages[0], items: [...entriesById.values()] };
}

/** `list` is 'controversial', 'top-rated' or 'most-debated', and `filters` is `{ genre, period }`. */
export function useVault(list, filters) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['takes', 'vault', list, filters],
    fetchPage: (cursor) => fetchVaultPage(api, list, { ...filters, cursor }),
    select: mergeUniqueEntries,
    staleTime: 0,
  });
}
