/** The words that change how a line reads, by the part they play. Any other word is part of a label. */
const WORDS = {
  /** Follows a quantity: `4 pcs`. */
  pieces: 'pc pcs pce piece pieces ea each ct times required needed reqd',
  /** Comes before a quantity, or after it: `qty 4`. */
  quantity: 'qty quantity qnty count',
  /** Adds nothing to the numbers around it: `cut 4 boards to 30"`. */
  filler: 'cut cuts of to need make i me please board boards lumber lengths approx about s',
  long: 'long lg length len',
  across: 'wide width thick thickness deep dia diameter',
  /** Makes the number before it an angle or a grade, and so no length. */
  notLength: '° º deg degs degree degrees grit gauge ga lb lbs oz percent pitch',
  spacing: 'oc o.c apart centers centres center',
  metric:
    'millimeter millimeters millimetre millimetres centimeter centimeters centimetre centimetres ' +
    'meter meters metre metres mms cms',
  and: 'and &',
  /** Says that the quantity or the length is not quite as written. */
  multiplier: 'per every pair pairs set sets dozen doz twice doubled yard yards yd yds lf lin linear lineal',
  /** Suggests more than one piece, on a line that gives no quantity: `both legs`. */
  vague: 'both double dbl triple ply several couple few many thirty forty fifty sixty hundred',
  /** Makes the number after it a change to the cut: `plus 1 spare`. */
  arithmetic: 'plus minus less or',
  /** Starts a remark, whose numbers are not the cut's: `for 36" opening`. */
  remark: 'for from with rip ripped',
  /** Is often numbered or measured in a label: `door 2`, `32" door`. */
  place:
    'door window opening wall room bed bedroom bath bathroom closet floor unit shelf drawer step row bay ' +
    'section part item no number option cabinet vanity',
  /** Is measured in a label: `3/4" dado`. */
  feature: 'hole holes pocket notch dado rabbet groove tenon tenons radius overhang gap reveal chamfer',
  /** Ends the address of a job: `45 Oak Street`. */
  street: 'st street ave avenue rd road dr drive ln lane blvd court cir circle hwy',
  /** Shows a sentence rather than a part's name. */
  prose: 'the you your is are be will it this that should',
  hardware:
    'screw screws nail nails brad brads bolt bolts washer washers nut nuts lag lags staples anchors ' +
    'hinge hinges caster casters wheels brackets hangers ties hooks knob knobs pulls handles slides ' +
    'eyebolt eyebolts turnbuckle turnbuckles straps flanges connectors rivets glides levelers bumpers led ' +
    'pins hairpin standards latch magnets fasteners biscuits glue paint stain caulk sandpaper rope chain cable ' +
    'towel grab threaded banding prehung bifold fixture fixtures ' +
    'saw drill bit bits clamp clamps tape jig sander',
  sheet:
    'plywood osb mdf hardboard masonite melamine particleboard drywall sheetrock sheathing beadboard ' +
    'pegboard luan lauan sheet sheets panel panels plexiglass acrylic glass lattice fabric foam mesh',
  /** Names a figure about the job rather than a piece of it. */
  summary:
    'total totals subtotal sum overall dimensions height depth kerf blade waste leftover offcut ' +
    'remaining cost price spacing plans list buy stock',
};

export type Role = keyof typeof WORDS;

export const ROLES = new Map(
  Object.entries(WORDS).flatMap(([role, words]) =>
    words.split(' ').map((word) => [word, role as Role] as const),
  ),
);

/** The second word of `L/R` and `top and bottom`. */
export const OTHER_SIDES = ['r', 'right', 'bottom', 'back', 'rear'];

export const SIGNS = new Map<string, 'times' | 'at'>([
  ['x', 'times'],
  ['×', 'times'],
  ['*', 'times'],
  ['by', 'times'],
  ['@', 'at'],
  ['at', 'at'],
]);

export const NUMBER_WORDS = new Map(
  (
    'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen ' +
    'seventeen eighteen nineteen twenty'
  )
    .split(' ')
    .map((word, index) => [word, index + 1] as const),
);

const PLAIN_WORDS = /^[a-zA-Z]{3,}(?: [a-zA-Z]{3,})*$/;
/** Words with no role that count all the same: units, and the ends of `cut in half` and `cut into`. */
const ACTIVE_WORDS = ['ins', 'inch', 'inches', 'feet', 'foot', 'half', 'into', 'point'];

/** Places and features only explain the numbers beside them. */
function isInertWord(word: string): boolean {
  const role = ROLES.get(word);
  return role
    ? role === 'place' || role === 'feature'
    : !NUMBER_WORDS.has(word) && !ACTIVE_WORDS.includes(word);
}

/** Whether a label can follow a cut with no risk of changing how it reads. */
export function isInert(label: string): boolean {
  return PLAIN_WORDS.test(label) && label.toLowerCase().split(' ').every(isInertWord);
}
