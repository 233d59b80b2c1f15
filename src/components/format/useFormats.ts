import { useTranslation } from 'react-i18next';
import { createFormats, type Formats } from '../../formats/display';
import { readDeviceLocale } from '../../services/deviceLocale';

const { region } = readDeviceLocale();

/** The app's language with the device's region: English in Britain puts the day first. */
export function useFormats(): Formats {
  const { language } = useTranslation().i18n;
  return createFormats(region ? `${language}-${region}` : language);
}
