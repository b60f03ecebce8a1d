export type { AnswerSide } from "./acceptedWordings";
export { createAnswerGrader, type AnswerGrade, type AnswerGrader } from "./answerGrader";
export { MAX_TYPED_LENGTH } from "./fold";
export { createTermSearch } from "./termSearch";
