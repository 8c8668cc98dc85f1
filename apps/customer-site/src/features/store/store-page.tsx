import type { Storefront } from '@windoor/contract';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { PencilRuler, Ruler, Truck } from 'lucide-react';
import { ContactCard } from '../../components/contact-card';
import { Frame } from '../../components/frame';
import { IconTile } from '../../components/icon-tile';
import { getTranslator } from '../../lib/language';
import { EnquiryForm } from './enquiry-form';
import { Welcome } from './welcome';

const STEPS = [
  { step: 'measure', icon: Ruler },
  { step: 'quote', icon: PencilRuler },
  { step: 'follow', icon: Truck },
] as const;

export async function StorePage({ brand, store }: Storefront) {
  const t = await getTranslator();
  const words = {
    name: t('enquiry.name'),
    phone: t('enquiry.phone'),
    address: t('enquiry.address'),
    wish: t('enquiry.wish'),
    consent: t('enquiry.consent', { store: store.name }),
    send: t('enquiry.send'),
    sent: t('enquiry.sent'),
    next: t('enquiry.next', { store: store.name }),
    unreachable: t('common.unreachable'),
  };
  return (
    <Frame
      brand={brand}
      hero={<Welcome eyebrow={store.name} title={t('store.headline')} pitch={t('store.pitch')} />}
    >
      <Card>
        <CardHeader title={t('enquiry.title')} />
        <EnquiryForm slug={store.slug} words={words} />
      </Card>
      <Card>
        <CardHeader title={t('store.howItWorks')} />
        <CardBody>
          <ol className="grid gap-5 sm:grid-cols-3">
            {STEPS.map(({ step, icon }) => (
              <li key={step} className="flex gap-3 sm:flex-col">
                <IconTile icon={icon} />
                <div>
                  <h3 className="font-semibold">{t(`store.steps.${step}.title`)}</h3>
                  <p className="text-muted text-sm">{t(`store.steps.${step}.text`)}</p>
                </div>
              </li>
            ))}
          </ol>
        </CardBody>
      </Card>
      <ContactCard store={store} />
    </Frame>
  );
}
