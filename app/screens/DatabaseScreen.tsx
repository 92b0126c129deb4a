import type { RouteProp } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CategoryGrid } from '@/components/database/CategoryGrid';
import { FilterChips } from '@/components/database/FilterChips';
import { Results } from '@/components/database/Results';
import { KeepTyping } from '@/components/lists/SearchNotes';
import {
  Button,
  layout,
  RoundButton,
  Screen,
  ScreenHeader,
  SearchField,
  useBackButton,
} from '@/components/ui';
import { space } from '@/constants/metrics';
import { useBrowse } from '@/hooks/useBrowse';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useTabPressedAgain } from '@/hooks/useTabPressedAgain';
import { NO_FILTERS } from '@/lib/database/browse';
import { countOf } from '@/lib/format';
import type { ScreenParams } from '@/lib/routes';
import { outOfSight } from '@/platform/outOfSight';

export function DatabaseScreen({ route }: { route: RouteProp<ScreenParams, 'Database'> }) {
  const catalog = useCatalog();
  const open = useOpen();
  const {
    typed,
    setTyped,
    query,
    filters,
    setFilters,
    order,
    setOrder,
    listing,
    clear,
    showCategory,
  } = useBrowse(route.params);
  useBackButton(listing, clear);
  useTabPressedAgain(clear);

  return (
    <Screen>
      <ScreenHeader eyebrow={countOf(catalog.entries.length, 'entry', 'entries')} title="Database">
        {listing ? (
          <Button compact kind="outlined" icon="close" label="Clear" onPress={clear} />
        ) : (
          <RoundButton
            icon="hammer-outline"
            label="Craft plan"
            onPress={() => open({ name: 'Plan' })}
          />
        )}
      </ScreenHeader>
      <SearchField
        label="Search every category"
        value={typed}
        onChange={setTyped}
        style={styles.search}
      />
      <FilterChips filters={filters} onChange={setFilters} />
      <KeepTyping query={query} />
      <View style={layout.fill}>
        <View
          aria-hidden={listing}
          style={[StyleSheet.absoluteFill, listing && [styles.behind, outOfSight]]}
        >
          <CategoryGrid onPick={showCategory} />
        </View>
        {listing && (
          <Results
            query={query}
            filters={filters}
            order={order}
            onOrder={setOrder}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.xs },
  // The grid stays mounted under the results, so that it keeps its scroll.
  behind: { opacity: 0, pointerEvents: 'none' },
});
