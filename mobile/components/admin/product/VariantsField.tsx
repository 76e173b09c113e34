import { MAX_VARIANTS, TEXT_LIMITS } from '@dental/core/api/admin';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Heading } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { BLANK_VARIANT, type ProductDraft, type VariantDraft } from './product-draft';
import type { Form } from '../form/use-form';

interface VariantFieldsProps {
  variant: VariantDraft;
  index: number;
  change: Form<ProductDraft>['change'];
  isLabelWrong: boolean;
  isPriceWrong: boolean;
  isRemovable: boolean;
}

// A product can have dozens of variants, which need not all be drawn again for each letter typed.
const VariantFields = memo(function VariantFields(props: VariantFieldsProps): ReactElement {
  const { variant, index, change, isLabelWrong, isPriceWrong, isRemovable } = props;
  const { t } = useLocale();
  const edit = (patch: Partial<VariantDraft>): void =>
    change(({ variants }) => ({
      variants: variants.map((old, at) => (at === index ? { ...old, ...patch } : old)),
    }));
  return (
    <Panel>
      <Field
        label={t('admin.variantLabel')}
        leftToRight
        maxLength={TEXT_LIMITS.short}
        value={variant.label}
        onChangeText={(label) => edit({ label })}
        error={isLabelWrong && t('admin.labelRepeated')}
      />
      <View className="flex-row gap-2">
        <Field
          label={t('admin.sku')}
          leftToRight
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={TEXT_LIMITS.sku}
          value={variant.sku}
          onChangeText={(sku) => edit({ sku })}
          placeholder={t('admin.skuHint')}
          className="flex-1"
        />
        <Field
          label={t('admin.price')}
          leftToRight
          inputMode="decimal"
          value={variant.priceEgp}
          onChangeText={(priceEgp) =>
            edit({ priceEgp, ...(variant.awaitsPrice && { active: priceEgp !== '' }) })
          }
          error={isPriceWrong && t('admin.priceWrong')}
          className="flex-1"
        />
      </View>
      <View className="flex-row items-center">
        <Checkbox
          label={t('admin.variantOnSale')}
          checked={variant.active}
          onChange={(active) => edit({ active })}
          className="flex-1"
        />
        {isRemovable && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('admin.removeVariant')}
            onPress={() => change(({ variants }) => ({ variants: variants.filter((_, at) => at !== index) }))}
          />
        )}
      </View>
    </Panel>
  );
});

/** A saved variant can only be taken off sale, since orders and lists name it. */
export function VariantsField({ form }: { form: Form<ProductDraft> }): ReactElement {
  const { t } = useLocale();
  const { variants } = form.draft;
  return (
    <View className="gap-gap">
      <Heading>{t('admin.variants')}</Heading>
      {variants.map((variant, index) => (
        <VariantFields
          key={index}
          variant={variant}
          index={index}
          change={form.change}
          isLabelWrong={form.isWrong(`variants.${index}.label`)}
          isPriceWrong={form.isWrong(`variants.${index}.priceEgp`)}
          isRemovable={variant.id === undefined && variants.length > 1}
        />
      ))}
      <Button
        compact
        look="outline"
        icon="add"
        label={t('admin.addVariant')}
        disabled={variants.length >= MAX_VARIANTS}
        onPress={() =>
          form.change({
            variants: [...variants, { ...BLANK_VARIANT, priceEgp: variants.at(-1)?.priceEgp ?? '' }],
          })
        }
      />
    </View>
  );
}
