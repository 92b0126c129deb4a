import { View } from 'react-native';

import { Button, layout, Sheet, SheetList } from '@/components/ui';
import { useMapCategories } from '@/hooks/useMapCategories';

import { CategoryRow } from './CategoryRow';

export function CategorySheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { categories, isShown, shownCount, toggle, showAll, hideAll, showOnly } =
    useMapCategories();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      scrolls={false}
      eyebrow={`${shownCount} of ${categories.length} shown`}
      title="Categories"
      footer={
        <View style={layout.row}>
          <Button kind="outlined" label="Hide all" onPress={hideAll} style={layout.fill} />
          <Button label="Show all" onPress={showAll} style={layout.fill} />
        </View>
      }
    >
      <SheetList
        data={categories}
        renderItem={({ item }) => (
          <CategoryRow
            category={item}
            shown={isShown(item.id)}
            onToggle={toggle}
            onOnly={showOnly}
          />
        )}
      />
    </Sheet>
  );
}
