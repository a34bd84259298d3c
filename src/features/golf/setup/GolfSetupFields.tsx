import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { SetupFieldsProps } from '../../../components/gameFeature';
import { selectCourseNames, selectCoursePars } from '../../../db/courseRepository';
import {
  getHoleNumbers,
  HOLES_PER_NINE,
  MAX_HOLE,
  UNNAMED_COURSE_TITLE,
} from '../../../scoring/games/golf/course';
import { validateGolfSetup } from '../../../scoring/games/golf/validation';
import { getNameKey, normalizeName } from '../../../scoring/playerName';
import type { GameOptions } from '../../../scoring/types';
import { useStores } from '../../../store/StoresContext';
import { useQuery } from '../../../store/useQuery';
import { Chip, ChipScroller } from '../../../ui/Chip';
import { CARD_PADDING } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { TextField } from '../../../ui/TextField';
import { ParPreview } from './ParPreview';

const MAX_SUGGESTION_COUNT = 12;

const HOLE_OPTIONS = [
  { label: '18 holes', value: { holeCount: MAX_HOLE, firstHole: 1 } },
  { label: 'Front 9', value: { holeCount: HOLES_PER_NINE, firstHole: 1 } },
  { label: 'Back 9', value: { holeCount: HOLES_PER_NINE, firstHole: HOLES_PER_NINE + 1 } },
];

/** Partial text narrows the list. A whole course name does not, so that another can be chosen. */
function getSuggestions(courseNames: string[], courseKey: string): string[] {
  const isKnownCourse = courseNames.some((name) => getNameKey(name) === courseKey);
  return courseNames
    .filter((name) => isKnownCourse || getNameKey(name).includes(courseKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function GolfSetupFields({ draft, onChange }: SetupFieldsProps): ReactNode {
  const { setup, golfHoles = [] } = draft;
  const { courseName = '', holeCount, firstHole } = setup.options;
  const courseKey = getNameKey(courseName);
  const { storage } = useStores();
  const suggestions = getSuggestions(useQuery(selectCourseNames), courseKey);
  // A course without a name cannot be looked up, so it has only the preselected round's pars.
  const [unnamedCoursePars, setUnnamedCoursePars] = useState(courseKey === '' ? golfHoles : []);

  function updateOptions(fields: GameOptions): void {
    const options = { ...setup.options, ...fields };
    const name = normalizeName(options.courseName ?? '');
    const pars = name === '' ? unnamedCoursePars : selectCoursePars(storage.database, name);
    const holes = getHoleNumbers({ options });
    onChange({
      setup: { ...setup, title: name || UNNAMED_COURSE_TITLE, options },
      golfHoles: pars.filter(({ hole }) => holes.includes(hole)),
    });
  }

  function resetPars(): void {
    setUnnamedCoursePars([]);
    onChange({ setup, golfHoles: [] });
  }

  // The preselected round can lack pars that other rounds on its course have.
  const restorePars = useEffectEvent(() => updateOptions({}));
  useEffect(() => restorePars(), []);

  const selectedHoles = HOLE_OPTIONS.find(
    ({ value }) => value.holeCount === holeCount && value.firstHole === firstHole,
  );
  return (
    <>
      <TextField
        label="Course"
        placeholder="Course name (optional)"
        value={courseName}
        error={validateGolfSetup(setup)?.message}
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(text) => updateOptions({ courseName: text })}
      />
      {suggestions.length > 0 && (
        <ChipScroller inset={CARD_PADDING}>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={getNameKey(name) === courseKey}
              onPress={() => updateOptions({ courseName: name })}
            />
          ))}
        </ChipScroller>
      )}
      <SegmentedControl<GameOptions>
        label="Holes"
        options={HOLE_OPTIONS}
        value={selectedHoles?.value ?? {}}
        onChange={updateOptions}
      />
      <ParPreview
        holes={getHoleNumbers(setup)}
        golfHoles={golfHoles}
        onReset={courseKey === '' ? resetPars : undefined}
      />
    </>
  );
}
