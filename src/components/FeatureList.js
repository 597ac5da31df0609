import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** A card that lists what a feature offers: `items` are `{ icon, tone, title, subtitle }`. */
export function FeatureList({ items }) {
  return (
    <Card isList>
      {items.map(({ icon, tone, title, subtitle }, index) => (
        <ListRow
          key={title}
          accessible
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}
