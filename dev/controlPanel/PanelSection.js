import { Card } from '../../src/components/Card';
import { SectionHeader } from '../../src/components/SectionHeader';

export function PanelSection({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card isList>{children}</Card>
    </>
  );
}
