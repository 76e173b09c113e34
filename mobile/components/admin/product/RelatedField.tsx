import { MAX_RELATED } from '@dental/core/api/admin';
import type { RelatedKind } from '@dental/core/api/catalog';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProductPicker } from '@/components/search/ProductPicker';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import type { ProductDraft } from './product-draft';
import type { Form } from '../form/use-form';

interface RelatedFieldProps {
  form: Form<ProductDraft>;
  kind: RelatedKind;
  ownId?: number;
}

export function RelatedField({ form, kind, ownId }: RelatedFieldProps): ReactElement {
  const { t, name, list } = useLocale();
  const catalog = useCatalog();
  const [isPicking, setPicking] = useState(false);
  const { related } = form.draft;
  const ids = related[kind] ?? [];
  const link = (linked: number[]): void => form.change({ related: { ...related, [kind]: linked } });
  const title = t(`admin.${kind}`);

  return (
    <Panel>
      <View className="flex-row items-center">
        <Text bold className="flex-1">
          {title}
        </Text>
        <IconButton
          icon="add-circle-outline"
          label={t('admin.addLink', { title })}
          disabled={ids.length >= MAX_RELATED}
          onPress={() => setPicking(true)}
        />
      </View>
      {ids.map((id) => {
        const product = catalog?.productById.get(id);
        const label = product
          ? list([name(product), product.brand && leftToRight(product.brand)].filter(Boolean))
          : t('common.loading');
        return (
          <View key={id} className="flex-row items-center">
            <Text size="detail" className="flex-1">
              {label}
            </Text>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('common.remove', { name: label })}
              onPress={() => link(ids.filter((other) => other !== id))}
            />
          </View>
        );
      })}
      {isPicking && (
        <ProductPicker
          title={title}
          onClose={() => setPicking(false)}
          onPick={({ product }) => {
            if (product.id !== ownId && !ids.includes(product.id)) link([...ids, product.id]);
            setPicking(false);
          }}
        />
      )}
    </Panel>
  );
}
