import Baby from 'lucide-react-native/icons/baby';
import Droplets from 'lucide-react-native/icons/droplets';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { Points } from '@/components/Points';
import { DetailLayout } from '@/layouts/Detail.layout';

const EXCEPTIONS = [
  {
    icon: Baby,
    title: 'Children',
    text: 'The numbers are for adults. Keep babies out of direct sun, and children covered and in the shade.',
  },
  {
    icon: Pill,
    title: 'Medicines that sensitise the skin',
    text: "Some antibiotics, acne treatments, diuretics, painkillers and St John's wort make skin burn far sooner. Read the leaflet or ask a pharmacist.",
  },
  {
    icon: Stethoscope,
    title: 'A history of skin cancer',
    text: 'If you or a close relative have had one, or you have many moles or a weakened immune system, avoid tanning and ask your doctor.',
  },
  {
    icon: MountainSnow,
    title: 'Snow, water and height',
    text: 'Snow can nearly double the UV on your skin. Water, pale sand and altitude add to it too. Stay out for less than the timer says.',
  },
];

const BURN_CARE = [
  {
    icon: Droplets,
    title: 'Cool it and cover it',
    text: 'Get out of the sun. Use cool water, not ice, then after-sun. Drink plenty, leave blisters alone, and keep the skin covered until it heals.',
  },
  {
    icon: Phone,
    title: 'Know when to get help',
    text: 'Get medical help at once for blisters or swelling, fever or shivering, dizziness, headache or sickness, and for any burn on a young child.',
  },
];

export function LimitsScreen(): ReactNode {
  return (
    <DetailLayout title="When the numbers don't apply">
      <Notice
        icon={ShieldAlert}
        tone="accent"
        title="No tan is risk-free"
        text="Safe minutes aim to keep you from burning. UV still ages every skin tone and raises the risk of skin cancer."
      />
      <Points title="Take extra care" points={EXCEPTIONS} />
      <Points title="If you burn" points={BURN_CARE} />
    </DetailLayout>
  );
}
