import { useTranslation } from 'react-i18next';

import useToday from '../../common/hooks/useToday.js';

/** Returns the `{ language, today, t }` that the date and price formatters take. */
export default function useFormatContext() {
  const { t, i18n } = useTranslation();
  return { language: i18n.language, today: useToday(), t };
}
