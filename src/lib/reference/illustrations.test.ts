import { CONFIGURATIONS } from "@/content/configurations";
import { getRule, RULES } from "@/content/rules";
import { getParagraphScenes } from "./illustrations";

function getScenes(ruleId, label) {
  const rule = getRule(ruleId);
  return getParagraphScenes(
    rule,
    rule.paragraphs.find((paragraph) => paragraph.label === label)
  );
}

describe("getParagraphScenes", () => {
  it("includes the vessels that cite a subparagraph", () => {
    expect(getScenes("R29", "(a)").map((scene) => scene.configurationId)).toEqual([
      "pilot-underway",
      "pilot-under-50m-at-anchor",
      "pilot-50m-or-more-at-anchor",
    ]);
  });

  it("shows the towing light from astern", () => {
    expect(getScenes("R21", "(d)")).toMatchObject([{ bearingDegrees: 180 }]);
  });

  it("uses exactly the configurations of the library across the rules", () => {
    const illustratedIds = RULES.flatMap((rule) =>
      rule.paragraphs.flatMap((paragraph) => getParagraphScenes(rule, paragraph))
    ).map((scene) => scene.configurationId);
    expect(new Set(illustratedIds)).toEqual(new Set(CONFIGURATIONS.map(({ id }) => id)));
  });
});
