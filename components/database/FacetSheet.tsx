import xor from 'lodash/xor';
import { View } from 'react-native';

import { Button, layout, Row, Sheet, SheetList, Text, Tick, Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import type { Catalog } from '@/lib/catalog';
import { formatCount } from '@/lib/format';

interface Option<Value> {
  value: Value;
  label: string;
  glyph: string;
  colour: string;
  count: number;
}

/** A filter in which any number of options can be picked. */
export interface Facet<Value> {
  name: string;
  optionsIn: (catalog: Catalog) => Option<Value>[];
  picked: readonly Value[];
  onChange: (picked: Value[]) => void;
}

export function FacetSheet<Value>({
  open,
  onClose,
  ...facet
}: Facet<Value> & { open: boolean; onClose: () => void }) {
  return (
    <Sheet
      open={open}
      onClose={onClose}
      eyebrow="Filter by"
      title={facet.name}
      scrolls={false}
      footer={
        <View style={layout.row}>
          <Button
            kind="outlined"
            label="Reset"
            disabled={facet.picked.length === 0}
            onPress={() => facet.onChange([])}
            style={layout.fill}
          />
          <Button label="Done" onPress={onClose} style={layout.fill} />
        </View>
      }
    >
      <Options {...facet} />
    </Sheet>
  );
}

function Options<Value>({ optionsIn, picked, onChange }: Facet<Value>) {
  const catalog = useCatalog();
  return (
    <SheetList
      data={optionsIn(catalog)}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item: { value, label, glyph, colour, count } }) => (
        <Row
          role="checkbox"
          aria-label={label}
          aria-checked={picked.includes(value)}
          onPress={() => onChange(xor(picked, [value]))}
          leading={<Well glyph={glyph} colour={colour} size="sm" />}
          title={label}
          trailing={
            <>
              <Text variant="figure" tone="muted">
                {formatCount(count)}
              </Text>
              <Tick checked={picked.includes(value)} tone="accent" />
            </>
          }
        />
      )}
    />
  );
}
