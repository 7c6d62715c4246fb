import { useState, type ReactElement, type ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { SearchInput } from '@/components/ui/search-input';
import { isSearchOffered, searchHens } from '@/lib/hens/flock';
import type { HenSummary } from '@/lib/hens/hen';

interface HenSearch {
  matches: HenSummary[];
  isSearching: boolean;
  /** The search field, or null while the flock is small. */
  input: ReactNode;
}

export function useHenSearch(hens: HenSummary[]): HenSearch {
  const [query, setQuery] = useState('');
  if (!isSearchOffered(hens)) return { matches: hens, isSearching: false, input: null };
  return {
    matches: searchHens(hens, query),
    isSearching: query.trim() !== '',
    input: <SearchInput label="Search hens" query={query} onChange={setQuery} />,
  };
}

export function NoMatchingHens(): ReactElement {
  return (
    <Notice
      icon="search-outline"
      title="No hens match"
      message="Search looks in names, breeds and notes."
    />
  );
}
