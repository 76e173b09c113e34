import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Search, Searches } from './use-search-ahead';

interface SearchLayersProps extends Searches {
  children: (search: Search, isShown: boolean) => ReactNode;
}

/**
 * Draws the search ahead underneath the shown one, so that showing it only brings it to the top.
 * The one it covers is taken down afterwards.
 */
export function SearchLayers({ shown, ahead, children }: SearchLayersProps): ReactElement {
  const covered = useDeferredValue(shown);
  const searches = [covered, shown, ahead].filter(
    (search, index) => index === 1 || search.layer !== shown.layer,
  );
  return (
    // A phone would otherwise flatten this view away, and the top layer would cover the toast too.
    <View collapsable={false} className="flex-1">
      {searches.map((search) => (
        <View
          key={search.layer}
          aria-hidden={search !== shown}
          className={`absolute inset-0 bg-page ${search === shown ? 'z-10' : 'z-0'}`}
        >
          {children(search, search === shown)}
        </View>
      ))}
    </View>
  );
}
