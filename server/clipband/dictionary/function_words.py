"""Closed word classes. They signal a neighbour's part of speech and have no dictionary entry."""


def parse_word_set(text: str) -> frozenset[str]:
    return frozenset(text.split())


DETERMINERS = parse_word_set(
    "a an the my your his her its our their whose each every any some no another these those"
)
SUBJECT_PRONOUNS = parse_word_set("i you he she we they who")
OBJECT_PRONOUNS = parse_word_set(
    "me you him her it us them this something anything everything nothing someone anyone everyone "
    "somebody anybody everybody nobody myself yourself himself herself itself ourselves "
    "yourselves themselves"
)
MODALS = parse_word_set(
    "can cannot could will would shall should may might must can't couldn't won't wouldn't "
    "shouldn't mustn't don't doesn't didn't i'll you'll he'll she'll it'll we'll they'll let's "
    "gonna wanna gotta"
)
BE_FORMS = parse_word_set(
    "be am is are was were been being isn't aren't wasn't weren't i'm you're he's she's it's "
    "we're they're that's what's"
)
HAVE_FORMS = parse_word_set("have has had having haven't hasn't hadn't i've you've we've they've")
PREPOSITIONS = parse_word_set(
    "about above across after against along among amongst around as at before behind below beneath "
    "beside between beyond by despite during for from in into of on onto over per since through "
    "throughout till toward towards under until upon via with within without"
)
CONJUNCTIONS = parse_word_set(
    "and or but nor so yet because although though while whereas if unless whether than that "
    "which what when where why how whom"
)
FILLERS = parse_word_set("ah aha eh er erm ha hey hi hm hmm huh mm oh ooh oops uh um whoa wow yeah")

FUNCTION_WORDS = frozenset({"to", "not", "there"}).union(
    DETERMINERS,
    SUBJECT_PRONOUNS,
    OBJECT_PRONOUNS,
    MODALS,
    BE_FORMS,
    HAVE_FORMS,
    PREPOSITIONS,
    CONJUNCTIONS,
    FILLERS,
)
