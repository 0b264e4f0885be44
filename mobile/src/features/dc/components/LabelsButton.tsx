import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DeliverySummary, labelsQuery } from '@outlet-link/domain';

import { Button, Notice, Row, Section, Sheet } from '@/components';
import { fetchLabels } from '@/data/dc';
import { useAccount } from '@/data/hooks';
import { shareFile } from '@/platform/share';

const papers = labelsQuery.shape.paper.unwrap().options;

export function LabelsButton({
  id,
  number,
}: Pick<DeliverySummary, 'id' | 'number'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const [open, setOpen] = useState(false);
  const [failure, setFailure] = useState<string>();

  function close() {
    setOpen(false);
    setFailure(undefined);
  }

  async function print(paper: (typeof papers)[number]) {
    try {
      // The sheet stays meanwhile: iOS cannot show its share sheet over one that is closing.
      await shareFile({
        name: `${number}.pdf`,
        mimeType: 'application/pdf',
        content: await fetchLabels(account, id, { paper }),
      });
      close();
    } catch (error) {
      setFailure((error as Error).message);
    }
  }

  return (
    <>
      <Button
        icon="printer-outline"
        label={t('dc.delivery.print')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('dc.delivery.printTitle')} onClose={close}>
        {failure && <Notice tone="danger" message={failure} />}
        <Section>
          {papers.map(paper => (
            <Row
              key={paper}
              label={t(`dc.delivery.paper.${paper}`)}
              chevron
              onPress={() => print(paper)}
            />
          ))}
        </Section>
      </Sheet>
    </>
  );
}
