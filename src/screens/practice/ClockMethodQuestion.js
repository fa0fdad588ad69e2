import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';

const ICON_BY_METHOD = {
  self: 'cellphone',
  kiosk: 'tablet-cellphone',
  lead: 'account-check-outline',
};

/** The opening question, which picks the clocking step from `methods`. */
export function ClockMethodQuestion({ methods, value, onChange }) {
  return (
    <>
      <SectionHeader title={t('practice.question')} />
      <Card divided role="radiogroup" aria-label={t('practice.question')}>
        {methods.map((method) => (
          <ListRow
            key={method}
            role="radio"
            aria-checked={method === value}
            icon={ICON_BY_METHOD[method]}
            title={t(`practice.methods.${method}.title`)}
            subtitle={t(`practice.methods.${method}.summary`)}
            isSelected={method === value}
            trailing={
              <Icon
                name={method === value ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={method === value ? 'primary' : 'outline'}
              />
            }
            onPress={() => onChange(method)}
          />
        ))}
      </Card>
    </>
  );
}
