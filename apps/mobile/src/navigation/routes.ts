import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AnswerLanguage, TestRound } from "@wortvisite/shared";
import type { StoredTerm } from "../lib/db/schema";

export type TabRoutes = Record<"Today" | "Test" | "Anatomy" | "Progress" | "Settings", undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: { screen: keyof TabRoutes } | undefined;
  Filter: undefined;
  Training: undefined;
  Round: undefined;
  RoundResult: { round: TestRound };
  Plate: { systemId: string };
  PinQuiz: { systemId: string; language: AnswerLanguage };
  Dictionary: { specialtyId?: string };
  Term: { term: StoredTerm };
  Report: { term: StoredTerm };
  LinkAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
