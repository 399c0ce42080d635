import { screen } from "@testing-library/react-native";
import { CARDS } from "@/content/cards";
import { formatCitation } from "@/content/rules/citations";
import { createProgressByCardId, NOW } from "../support/factories";
import { advanceTime, openTab, pressButton, pressText, renderApp } from "../support/render-app";
import { answerCard, getCurrentCard } from "../support/session";

const STUDY_RECORDS = {
  cardProgress: createProgressByCardId(CARDS, { box: 2 }),
  streak: { current: 3, best: 3, lastStudyDate: "2027-03-09" },
};

async function startExam() {
  const standIns = await renderApp(STUDY_RECORDS);
  await pressText("Mock exam");
  await pressText("Start exam");
  return standIns;
}

/** Misses the first question and answers the other 19 right. Returns the missed card. */
async function finishWithOneMiss() {
  const missedCard = await answerCard(false);
  for (let questionIndex = 1; questionIndex < 20; questionIndex += 1) {
    await pressText("Next");
    await answerCard(true);
  }
  await pressText("Finish exam");
  await advanceTime();
  return missedCard;
}

it("gives no feedback on an answer", async () => {
  await startExam();
  await answerCard(false);
  expect(screen.queryByLabelText(/^Right answer/)).toBeNull();
  expect(screen.getAllByTestId("answer-option")).toHaveLength(4);
});

it("shows the elapsed time", async () => {
  const { clock } = await startExam();
  clock.setTime(new Date(NOW.getTime() + 67_000));
  await advanceTime(1000);
  expect(screen.getByText("1:07")).toBeOnTheScreen();
});

it("reports the score", async () => {
  await startExam();
  await finishWithOneMiss();
  expect(screen.getByLabelText("19 of 20 correct")).toBeOnTheScreen();
});

it("lists each miss with its rule", async () => {
  await startExam();
  const missedCard = await finishWithOneMiss();
  expect(screen.getAllByTestId("missed-question")).toHaveLength(1);
  expect(screen.getByText(formatCitation(missedCard.citation))).toBeOnTheScreen();
});

it("leaves card progress and the streak unchanged", async () => {
  const { storage } = await startExam();
  await finishWithOneMiss();
  const { cardProgress, streak } = storage.readRecords();
  expect({ cardProgress, streak }).toEqual(STUDY_RECORDS);
});

it("stores its result", async () => {
  const { storage } = await startExam();
  await finishWithOneMiss();
  expect(storage.readRecords().examResults).toMatchObject([
    { scope: "entry", correctCount: 19, questionCount: 20 },
  ]);
});

it("asks before it discards answers", async () => {
  await startExam();
  await answerCard(true);
  await pressText("Next");
  await pressButton("Quit exam");
  await pressText("Keep going");
  expect(screen.getByText("2 of 20")).toBeOnTheScreen();
});

it("stores no result when the user leaves", async () => {
  const { storage } = await startExam();
  await answerCard(true);
  await pressText("Next");
  await pressButton("Quit exam");
  await pressText("Leave exam");
  expect(screen.getByText("Start exam")).toBeOnTheScreen();
  expect(storage.readRecords().examResults).toBeUndefined();
});

it("keeps to the category that it was opened from", async () => {
  await renderApp();
  await openTab("Progress");
  await pressButton(/Towing and pushing/);
  await pressText("Mock exam on this category");
  await pressText("Start exam");
  expect(getCurrentCard().categoryId).toBe("towing");
});

it("shows recent scores on Progress", async () => {
  const finishedAt = NOW.toISOString();
  await renderApp({
    examResults: [
      { finishedAt, scope: "all", correctCount: 17, questionCount: 20, durationSeconds: 247 },
    ],
  });
  await openTab("Progress");
  expect(screen.getByText("17/20")).toBeOnTheScreen();
});
