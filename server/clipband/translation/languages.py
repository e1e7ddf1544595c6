"""The languages that LibreTranslate can translate English into, ordered by English name."""

from clipband.schemas import ApiModel


class Language(ApiModel):
    code: str
    name: str
    native_name: str


LANGUAGES = [
    Language(code=code, name=name, native_name=native_name)
    for code, name, native_name in (
        ("sq", "Albanian", "Shqip"),
        ("ar", "Arabic", "العربية"),
        ("az", "Azerbaijani", "Azərbaycanca"),
        ("eu", "Basque", "Euskara"),
        ("bn", "Bengali", "বাংলা"),
        ("bg", "Bulgarian", "Български"),
        ("ca", "Catalan", "Català"),
        ("zh-Hans", "Chinese (Simplified)", "简体中文"),
        ("zh-Hant", "Chinese (Traditional)", "繁體中文"),
        ("cs", "Czech", "Čeština"),
        ("da", "Danish", "Dansk"),
        ("nl", "Dutch", "Nederlands"),
        ("eo", "Esperanto", "Esperanto"),
        ("et", "Estonian", "Eesti"),
        ("tl", "Filipino", "Tagalog"),
        ("fi", "Finnish", "Suomi"),
        ("fr", "French", "Français"),
        ("gl", "Galician", "Galego"),
        ("de", "German", "Deutsch"),
        ("el", "Greek", "Ελληνικά"),
        ("he", "Hebrew", "עברית"),
        ("hi", "Hindi", "हिन्दी"),
        ("hu", "Hungarian", "Magyar"),
        ("id", "Indonesian", "Bahasa Indonesia"),
        ("ga", "Irish", "Gaeilge"),
        ("it", "Italian", "Italiano"),
        ("ja", "Japanese", "日本語"),
        ("ko", "Korean", "한국어"),
        ("ky", "Kyrgyz", "Кыргызча"),
        ("lv", "Latvian", "Latviešu"),
        ("lt", "Lithuanian", "Lietuvių"),
        ("ms", "Malay", "Bahasa Melayu"),
        ("nb", "Norwegian", "Norsk bokmål"),
        ("fa", "Persian", "فارسی"),
        ("pl", "Polish", "Polski"),
        ("pt", "Portuguese", "Português"),
        ("pt-BR", "Portuguese (Brazil)", "Português (Brasil)"),
        ("ro", "Romanian", "Română"),
        ("ru", "Russian", "Русский"),
        ("sk", "Slovak", "Slovenčina"),
        ("sl", "Slovenian", "Slovenščina"),
        ("es", "Spanish", "Español"),
        ("sw", "Swahili", "Kiswahili"),
        ("sv", "Swedish", "Svenska"),
        ("th", "Thai", "ไทย"),
        ("tr", "Turkish", "Türkçe"),
        ("uk", "Ukrainian", "Українська"),
        ("ur", "Urdu", "اردو"),
        ("vi", "Vietnamese", "Tiếng Việt"),
    )
]

CODES_BY_LOWER_CASE = {language.code.lower(): language.code for language in LANGUAGES}


def normalize_language_code(code: str) -> str:
    if code.lower() not in CODES_BY_LOWER_CASE:
        raise ValueError("unsupported language code; GET /languages lists the supported codes")
    return CODES_BY_LOWER_CASE[code.lower()]
