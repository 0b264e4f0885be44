import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Category, DcLine } from '@outlet-link/domain';

import { FilterChips } from '@/components';
import { categories } from '@/data/catalogue';
import { useData } from '@/data/hooks';

interface CategoryChoice {
  chips: ReactNode;
  /** The categories to list, in order. Undefined until the phone has them. */
  categoryIds: string[] | undefined;
  /** The chip before All is chosen. */
  isLead: boolean;
}

const lead = 'lead';
const all = 'all';

/** A row of categories, and under it the sub-categories of the chosen one. */
export function useCategoryChoice(
  lines: readonly DcLine[],
  leadLabel?: string,
): CategoryChoice {
  const { t } = useTranslation();
  const { data } = useData(categories);
  const [chosen, choose] = useState<{ top: string; sub: string }>();
  const { top, sub } = chosen ?? { top: leadLabel ? lead : all, sub: all };

  const offered = data?.filter(category => lines.includes(category.dcLine));
  const optionsUnder = (parentId: string | null) => [
    { value: all, label: t('common.all') },
    ...(offered ?? [])
      .filter(category => category.parentId === parentId)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  const subOptions = optionsUnder(top);
  const isListed = ({ id, parentId }: Category) =>
    sub === all ? top === all || id === top || parentId === top : id === sub;

  return {
    isLead: top === lead,
    categoryIds: offered?.filter(isListed).map(category => category.id),
    chips: (
      <View>
        <FilterChips
          label={t('lines.categories.label')}
          options={[
            ...(leadLabel ? [{ value: lead, label: leadLabel }] : []),
            ...optionsUnder(null),
          ]}
          value={top}
          onChange={value => choose({ top: value, sub: all })}
        />
        {subOptions.length > 1 && (
          <FilterChips
            key={top}
            label={t('lines.categories.sub')}
            options={subOptions}
            value={sub}
            onChange={value => choose({ top, sub: value })}
          />
        )}
      </View>
    ),
  };
}
