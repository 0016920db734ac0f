/** Words that recur in notes without naming a cause. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `a about after again all almost already also always am an and another any anything are around as
  at back be because been before being bit both but by came can can't cannot cant come could
  couldn't couldnt day days did didn't didnt do does doesn't doing don't done dont down during
  else end ended enough even ever every everything far feel feeling felt few for from get gets
  getting go goes going gone got had hadn't half has have haven't having he her here him his how i
  i'd i'll i'm i've if im in instead into is isn't it it's its just kept kind last like little long
  lot lots made make many maybe me might miss missed more most much must my myself need needed
  never next no none not nothing now of off on once one only or other our out over pretty quite ran
  rather really same she should skip skipped slip slipped so some something sort still stuff such
  super take than that that's the their them then there these they thing things this those though
  through till to today too took totally until up us usual very want wanted was wasn't wasnt way we
  well went were weren't what when where which while who whole why will with without won't would
  wouldn't yesterday yet you your`.split(/\s+/),
);
