import { memo } from 'react';

import AboutSection from './AboutSection.js';
import LanguagesSection from './LanguagesSection.js';
import LinkSection from './LinkSection.js';
import LocationSection from './LocationSection.js';
import PriceSection from './PriceSection.js';
import ScheduleSection from './ScheduleSection.js';

function FieldSections({ editor, hasSchedule }) {
  return (
    <>
      <AboutSection editor={editor} />
      {hasSchedule && <ScheduleSection editor={editor} />}
      <LocationSection editor={editor} />
      <PriceSection editor={editor} />
      <LinkSection editor={editor} />
      <LanguagesSection editor={editor} />
    </>
  );
}

// Each step of a photo or a save renders the screen again, and changes none of these.
export default memo(FieldSections);
