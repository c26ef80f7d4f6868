import {differenceCie76} from 'culori';
import {FAMILY_PROFILES} from '../../catalog/familyProfiles';

const computeDifference = differenceCie76();

/** The first color comes from the heaviest note group of the main family, if any. */
function deriveNoteColors({families}, noteGroups) {
  const signatureGroup = noteGroups.find(group => group.family === families[0]);
  const supportingGroup =
    noteGroups.find(group => group !== signatureGroup) ?? signatureGroup;
  const signatureColors = signatureGroup?.colors ?? [
    FAMILY_PROFILES[families[0]].signatureColor,
  ];
  return [...signatureColors, supportingGroup.colors.at(-1)];
}

function computePaletteDistance(noteColors, palette) {
  return noteColors.reduce(
    (sum, noteColor) =>
      sum +
      Math.min(...palette.map(color => computeDifference(noteColor, color))),
    0,
  );
}

/** Round robin: each palette in turn takes the unassigned entry whose note colors are nearest. */
function assignPalettes(entries, palettes) {
  const unassigned = [...entries];
  return entries.map((_, turnIndex) => {
    const palette = palettes[turnIndex % palettes.length];
    const distances = unassigned.map(({noteColors}) =>
      computePaletteDistance(noteColors, palette),
    );
    const [entry] = unassigned.splice(
      distances.indexOf(Math.min(...distances)),
      1,
    );
    return {...entry, palette};
  });
}

/**
 * Returns each record's colorAffinity by id: its `color`, if set, its note
 * colors, then one palette of its main family. The first color fills the bottle.
 */
export function deriveColorAffinities(records, weightedGroups) {
  const entries = records.map((record, index) => ({
    id: record.id,
    mainFamily: record.families[0],
    recordColors: record.color ? [record.color] : [],
    noteColors: deriveNoteColors(record, weightedGroups[index]),
  }));
  return new Map(
    Object.entries(FAMILY_PROFILES)
      .flatMap(([family, {palettes}]) =>
        assignPalettes(
          entries.filter(({mainFamily}) => mainFamily === family),
          palettes,
        ),
      )
      .map(({id, recordColors, noteColors, palette}) => [
        id,
        [...new Set([...recordColors, ...noteColors, ...palette])],
      ]),
  );
}
