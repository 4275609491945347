import type {FC} from 'react';
import {View} from 'react-native';
import {SectionTitle} from 'src/components/ui/SectionTitle';
import type {Contact} from 'src/data/contacts';

import {ContactRow} from './ContactRow';

type Props = {title: string; lines: Contact[]};

export const ContactGroup: FC<Props> = ({title, lines}) => (
  <View>
    <SectionTitle>{title}</SectionTitle>
    {lines.map(contact => (
      <ContactRow key={contact.number} contact={contact} />
    ))}
  </View>
);
