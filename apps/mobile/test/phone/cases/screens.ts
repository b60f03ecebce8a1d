import { screen } from "@testing-library/react-native";
import { ANATOMY_SYSTEMS } from "@wortvisite/content/anatomy";
import { Platform } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import en from "../../../src/i18n/en.json";
import { launchApp, launchOnboarded } from "../support/app";
import { phone } from "../support/phone";
import { control, pick, press, pressAndroidBack, tap, type, wait } from "../support/user";

const MID_FLIP_MS = 60;

async function answerTenQuestions() {
  for (let question = 1; question <= 10; question++) {
    await press(screen.getAllByRole("radio").at(-1));
    await tap(question < 10 ? en.quiz.next : en.quiz.showResult);
  }
}

function cardAngle() {
  let card = screen.getByRole("heading");
  while (!card.props.jestAnimatedStyle) card = card.parent;
  return getAnimatedStyle(card).transform.at(-1).rotateY;
}

test("a new learner goes from onboarding to a rated card offline, and a restart keeps it", async () => {
  phone.isOnline = false;
  await launchApp();
  await tap(en.common.continue, en.common.continue, en.onboarding.finish);
  expect(screen.getByLabelText("Due: 0")).toBeVisible();
  expect(screen.getByLabelText("New: 20")).toBeVisible();

  await tap(en.common.start, en.training.reveal, en.training.ratings.good);
  expect(phone.haptics).toEqual(["light"]);
  expect(phone.sqlite.rows("select * from card_states")).toMatchObject([
    { status: "review", repetitions: 1, interval_days: 1, due_at: "2027-01-12T23:00:00.000Z" },
  ]);

  await launchApp();
  expect(screen.getByLabelText("New: 19")).toBeVisible();
});

test("a test round ends in its result, and Progress counts its answers", async () => {
  await launchOnboarded();
  await tap(en.tabs.test, en.common.start);
  await answerTenQuestions();
  const [{ score }] = phone.sqlite.rows("select score from test_rounds");
  expect(screen.getByRole("heading", { name: `${score}/10` })).toBeVisible();

  await tap(en.common.back, en.tabs.progress);
  expect(screen.getByLabelText(`${en.progress.reviews}: 10`)).toBeVisible();
});

test("a written round takes umlauts from its own keys", async () => {
  await launchOnboarded();
  await tap(en.tabs.test, en.test.kinds.written.title, en.common.start);
  await type(en.written.field, "Gef");
  await tap("ä", "ß", en.written.check);
  const [{ answers }] = phone.sqlite.rows("select answers from test_rounds");
  expect(JSON.parse(answers)).toMatchObject([{ chosen: "Gefäß" }]);
});

test("a plate is studied pin by pin, and its quiz in Latin is saved", async () => {
  const [system] = ANATOMY_SYSTEMS;
  await launchOnboarded();
  await tap(en.tabs.anatomy, system.nameEn, "Pin 3", en.anatomy.zoomIn, en.anatomy.nextPin);
  expect(screen.getByRole("heading", { name: /^4 · / })).toBeVisible();

  await tap(en.anatomy.modes.quiz, en.languages.la, en.common.start);
  await answerTenQuestions();
  expect(phone.sqlite.rows("select * from anatomy_quiz_results")).toMatchObject([
    { system_id: system.id, language: "la", total: 10 },
  ]);
});

test("the dictionary leads to a term and its report, which asks before text is lost", async () => {
  await launchOnboarded();
  await tap(en.dictionary.search);
  await type(en.dictionary.search, "dyspnoe");
  await tap("die Dyspnoe");
  expect(screen.getByText(en.term.statuses.new)).toBeVisible();

  await tap(en.report.title);
  await type(en.report.comment, "Half a thought");
  await (Platform.OS === "android" ? pressAndroidBack() : tap(en.common.back));
  await tap(en.report.keepWriting);
  expect(screen.getByDisplayValue("Half a thought")).toBeVisible();

  await tap(en.common.back, en.report.discard);
  expect(screen.queryByDisplayValue("Half a thought")).toBeNull();
});

test("the system's picker sets the exam date", async () => {
  await launchOnboarded();
  await tap(en.tabs.settings, en.pace.examDate);
  await pick(en.pace.examDate, "2027-03-01T00:00");
  await tap(en.common.save);
  expect(control("Mar 1, 2027")).toBeVisible();
});

test("a card turns over to its answer", async () => {
  await launchOnboarded();
  await tap(en.common.start, en.training.reveal);
  await wait(MID_FLIP_MS);
  expect(cardAngle()).not.toBe("0deg");
  await wait(1000);
  expect(cardAngle()).toBe("0deg");
});

test("with Reduce Motion, the sheet opens and the card reveals without turning", async () => {
  phone.reduceMotion = true;
  await launchOnboarded();
  await tap(en.filter.title, en.filter.types.abbreviation, en.common.done);
  await tap(en.common.start, en.training.reveal);
  expect(screen.getByText(en.term.meaning.abbreviation)).toBeVisible();
  await wait(MID_FLIP_MS);
  expect(cardAngle()).toBe("0deg");
});

if (Platform.OS === "android") {
  test("the back button steps back through onboarding", async () => {
    await launchApp();
    await tap(en.common.continue);
    await pressAndroidBack();
    expect(screen.getByText(en.onboarding.language.title)).toBeVisible();
  });

  test("the back button closes the filter sheet and the card loop", async () => {
    await launchOnboarded();
    await tap(en.filter.title);
    await pressAndroidBack();
    expect(screen.queryByText(en.filter.relevance)).toBeNull();

    await tap(en.common.start);
    await pressAndroidBack();
    expect(screen.getByLabelText("New: 20")).toBeVisible();
  });
}
